import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Avatar } from '@/components/Avatar'
import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { FirstLineIcon } from '@/components/FirstLineIcon'
import type { IconName } from '@/components/Icon'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { formatEmail } from '@/i18n/email'
import { formatList } from '@/i18n/format'
import { formatPhone } from '@/i18n/phone'
import { showSnackbar } from '@/stores/snackbarStore'

type Household = Schemas['Household']

/** The least window width, divided by the font scale, at which three contact buttons with icons fit in one row. */
const MIN_WIDTH_WITH_ICONS = 375

interface HouseholdCardProps {
  household: Household
  /** Given for the user's own household, where "Edit my family" replaces the contact buttons. */
  onEdit?: () => void
}

export function HouseholdCard({ household, onEdit }: HouseholdCardProps) {
  const { t } = useTranslation(['directory', 'common'])
  const hasLargeText = useHasLargeText()
  const device = useDeviceServices()
  const { id, name, adults, children, phone, email } = household
  const adultNames = formatList(adults.map((adult) => adult.displayName))

  async function copyContact(text: string) {
    await device.copyText(text)
    showSnackbar({ message: t('copied') })
  }

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.summary}>
        {!hasLargeText && <Avatar id={id} name={name} maxInitials={1} size={46} />}
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <Text variant="cardTitle" style={styles.shrinking}>
              {name}
            </Text>
            {household.hasAdmin && <Badge label={t('common:organizer')} />}
          </View>
          <DetailLine icon="smile" text={formatList(children.map((child) => child.name))} />
          <DetailLine icon="user" text={adultNames === name ? undefined : adultNames} />
          {!!phone && <DetailLine icon="phone" text={formatPhone(phone)} onLongPress={() => copyContact(phone)} />}
          {!!email && <DetailLine icon="mail" text={formatEmail(email)} onLongPress={() => copyContact(email)} />}
        </View>
      </View>
      {onEdit ? (
        <Button label={t('form.title')} icon="edit-2" variant="outline" onPress={onEdit} />
      ) : (
        <ContactButtons household={household} />
      )}
    </Card>
  )
}

function DetailLine({ icon, text, onLongPress }: { icon: IconName; text?: string; onLongPress?: () => void }) {
  if (!text) return null
  return (
    <View style={styles.detailLine}>
      <FirstLineIcon name={icon} textVariant="secondary" />
      <Text variant="secondary" onLongPress={onLongPress} style={styles.detailText}>
        {text}
      </Text>
    </View>
  )
}

function ContactButtons({ household: { name, phone, email } }: { household: Household }) {
  const { t } = useTranslation('directory')
  const device = useDeviceServices()
  const { width, fontScale } = useWindowDimensions()
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS

  function renderButton(label: string, icon: IconName, url: string) {
    return (
      <Button
        label={label}
        aria-label={t('contactLabel', { action: label, name })}
        icon={hasIcons ? icon : undefined}
        variant="tonal"
        size="compact"
        onPress={() => device.openUrl(url)}
        style={styles.button}
      />
    )
  }

  if (!phone && !email) return null
  return (
    <View style={styles.buttons}>
      {phone && renderButton(t('message'), 'message-square', `sms:${phone}`)}
      {phone && renderButton(t('call'), 'phone', `tel:${phone}`)}
      {email && renderButton(t('email'), 'mail', createMailtoUrl(email))}
    </View>
  )
}

/** Escapes the address, whose local part may contain "?" or "&". */
function createMailtoUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, marginBottom: 2 },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
  detailLine: { flexDirection: 'row', gap: 6 },
  detailText: { flex: 1, minWidth: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '28%' },
})
