import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Badge } from '@/components/Badge'
import { Divider } from '@/components/Divider'
import { IconButton } from '@/components/IconButton'
import { PersonAvatar } from '@/components/PersonAvatar'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/constants/layout'
import type { SheetAction } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { createStyles } from '@/hooks/useTheme'
import { useUserId } from '@/stores/sessionStore'

interface MemberRowProps {
  member: Schemas['Member']
  actions: SheetAction[]
  isFirst: boolean
  isLast: boolean
}

/** One row of a virtualized list. The first and the last row draw the corners of the card that the rows form. */
export function MemberRow({ member, actions, isFirst, isLast }: MemberRowProps) {
  const { t } = useTranslation(['members', 'common'])
  const styles = useStyles()
  const device = useDeviceServices()
  const hasLargeText = useHasLargeText()
  const isSelf = useUserId() === member.user.id
  const name = member.user.displayName

  return (
    <View style={[styles.container, isFirst && styles.first, isLast && styles.last]}>
      <View style={styles.row}>
        {!hasLargeText && <PersonAvatar person={member.user} />}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong" style={styles.name}>
              {isSelf ? t('self', { name }) : name}
            </Text>
            {member.role === 'admin' && <Badge label={t('common:organizer')} />}
          </View>
          {member.householdName !== member.user.displayName && <Text variant="secondary">{member.householdName}</Text>}
        </View>
        {actions.length > 0 && (
          <IconButton
            icon="more-horizontal"
            label={t('options', { name })}
            onPress={() => device.showActionSheet({ title: name, actions })}
            style={styles.options}
          />
        )}
      </View>
      {!isLast && <Divider />}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  container: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: { paddingTop: spacing.xs, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { paddingBottom: spacing.xs, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1, maxWidth: '100%' },
  options: { marginHorizontal: -spacing.sm },
}))
