import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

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
import { formatList } from '@/i18n/format'
import { formatPhone } from '@/i18n/phone'

type Household = Schemas['Household']

interface HouseholdCardProps {
  household: Household
  /** Given for the user's own household, where "Edit my family" replaces the contact buttons. */
  onEdit?: () => void
}

export function HouseholdCard({ household, onEdit }: HouseholdCardProps) {
  const { t } = useTranslation(['directory', 'common'])
  const { id, name, adults, children, phone, email } = household
  const adultNames = formatList(adults.map((adult) => adult.displayName))

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.summary}>
        <Avatar id={id} name={name} maxInitials={1} size={46} />
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <Text variant="cardTitle" style={styles.shrinking}>
              {name}
            </Text>
            {household.hasAdmin && <Badge label={t('common:organizer')} />}
          </View>
          <DetailLine icon="smile" text={formatList(children.map((child) => child.name))} />
          <DetailLine icon="user" text={adultNames === name ? undefined : adultNames} />
          <DetailLine icon="phone" text={phone && formatPhone(phone)} />
          <DetailLine icon="mail" text={email} />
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

function DetailLine({ icon, text }: { icon: IconName; text?: string }) {
  if (!text) return null
  return (
    <View style={styles.detailLine}>
      <FirstLineIcon name={icon} textVariant="secondary" />
      <Text variant="secondary" selectable style={styles.shrinking}>
        {text}
      </Text>
    </View>
  )
}

function ContactButtons({ household: { name, phone, email } }: { household: Household }) {
  const { t } = useTranslation('directory')
  const device = useDeviceServices()

  function renderButton(label: string, icon: IconName, url: string) {
    return (
      <Button
        label={label}
        aria-label={t('contactLabel', { action: label, name })}
        icon={icon}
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
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { minWidth: '31.5%' },
})
