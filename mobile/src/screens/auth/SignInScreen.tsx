import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { SafeAreaView } from 'react-native-safe-area-context'

import { useServerConfig } from '@/api/serverConfig'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Logo } from '@/components/Logo'
import { Notice } from '@/components/Notice'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { minTargetSize, screenMargin, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'
import type { RootScreenProps } from '@/navigation/types'
import { usePendingInviteCode } from '@/stores/pendingInviteStore'

import { EmailSignInForm } from './EmailSignInForm'
import { PhoneSignInForm } from './PhoneSignInForm'

/** Keeps the next field and the submit button visible above the keyboard. */
const KEYBOARD_CLEARANCE = 170

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation(['auth', 'app', 'help'])
  const styles = useStyles()
  const hasPendingInvite = usePendingInviteCode() !== null

  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <Logo />
          <Text variant="display" role="heading">
            {t('app:name')}
          </Text>
          <Text variant="secondary" isCentered style={styles.tagline}>
            {t('tagline')}
          </Text>
        </View>
        {hasPendingInvite && <Notice kind="success" icon="mail" message={t('pendingInvite')} />}
        <SignInCard />
        <Touchable onPress={() => navigation.navigate('CreateAccount')} style={styles.createAccount}>
          <Text color="secondaryText" isCentered>
            {t('newHere')}{' '}
            <Text variant="bodyStrong" color="primary">
              {t('createAccount.title')}
            </Text>
          </Text>
        </Touchable>
        <Button
          label={t('help:title')}
          variant="text"
          icon="help-circle"
          onPress={() => navigation.navigate('Help')}
          style={styles.help}
        />
      </KeyboardAwareScrollView>
    </SafeAreaView>
  )
}

function SignInCard() {
  const { t } = useTranslation('auth')
  const [method, setMethod] = useState<'email' | 'phone'>('email')
  const isPhoneSignInEnabled = useServerConfig().data?.isPhoneSignInEnabled

  return (
    <Card>
      {isPhoneSignInEnabled && (
        <SegmentedControl
          label={t('method')}
          options={[
            { value: 'email', label: t('email') },
            { value: 'phone', label: t('phone') },
          ]}
          value={method}
          onChange={setMethod}
        />
      )}
      {method === 'email' ? <EmailSignInForm /> : <PhoneSignInForm />}
    </Card>
  )
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, padding: screenMargin },
  brand: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  tagline: { maxWidth: 250 },
  createAccount: { minHeight: minTargetSize, justifyContent: 'center' },
  help: { marginTop: 'auto' },
}))
