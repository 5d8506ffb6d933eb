import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useResolveReport } from '@/api/safety'
import type { Schemas } from '@/api/types'
import { AuthorAvatar } from '@/components/AuthorAvatar'
import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/constants/layout'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { createStyles } from '@/hooks/useTheme'
import { formatTimeAgo } from '@/i18n/format'
import { showSnackbar } from '@/stores/snackbarStore'

interface ReportCardProps {
  groupId: string
  report: Schemas['Report']
}

export function ReportCard({ groupId, report }: ReportCardProps) {
  const { t } = useTranslation(['safety', 'common'])
  const styles = useStyles()
  const { reportedUser, targetType, reason, excerpt, note } = report

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<AuthorAvatar author={reportedUser} size={40} />}
        title={reportedUser?.displayName ?? t('common:formerMember')}
        subtitle={`${t(`reports.target.${targetType}`)} · ${formatTimeAgo(report.createdAt)}`}
      />
      <Badge icon="flag" label={t(`reasons.${reason}`)} tone={reason === 'childSafety' ? 'error' : 'warning'} />
      {targetType !== 'member' && excerpt !== '' && <Text style={styles.excerpt}>{excerpt}</Text>}
      {note !== '' && (
        <View>
          <Text variant="captionStrong">{t('reports.note')}</Text>
          <Text>{note}</Text>
        </View>
      )}
      <ReportButtons groupId={groupId} report={report} />
    </Card>
  )
}

function ReportButtons({ groupId, report }: ReportCardProps) {
  const { t } = useTranslation('safety')
  const styles = useStyles()
  const navigation = useNavigation()
  const runConfirmedAction = useConfirmedAction()
  const resolveReport = useResolveReport(groupId, report.id)

  function renderResolutionButton(resolution: Schemas['ReportResolution']) {
    const isDestructive = resolution === 'contentRemoved'
    const confirmation = {
      title: t(`resolutions.${resolution}.title`),
      message: t(`resolutions.${resolution}.message`),
      confirmLabel: t(`resolutions.${resolution}.action`),
      isDestructive,
    }
    const sendResolution = async () => {
      await resolveReport.mutateAsync(resolution)
      showSnackbar({ message: t(`resolutions.${resolution}.done`) })
    }

    return (
      <Button
        label={confirmation.confirmLabel}
        variant={isDestructive ? 'destructive' : 'outline'}
        size="compact"
        isLoading={resolveReport.isPending && resolveReport.variables === resolution}
        onPress={() => runConfirmedAction(confirmation, sendResolution)}
        style={styles.button}
      />
    )
  }

  return (
    <View style={styles.buttons}>
      {report.targetType === 'post' && (
        <Button
          label={t('reports.viewPost')}
          variant="tonal"
          onPress={() => navigation.navigate('PostDetail', { postId: report.targetId })}
          style={styles.wideButton}
        />
      )}
      {renderResolutionButton('dismissed')}
      {report.targetType === 'member' ? (
        <Button
          label={t('reports.viewMembers')}
          variant="tonal"
          onPress={() => navigation.navigate('Members', { groupId }, { pop: true })}
          style={styles.button}
        />
      ) : (
        renderResolutionButton('contentRemoved')
      )}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  excerpt: { padding: spacing.md, borderRadius: radii.input, overflow: 'hidden', backgroundColor: colors.background },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  wideButton: { width: '100%' },
}))
