import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useApproveMember, useRemoveMember } from '@/api/members'
import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { PersonAvatar } from '@/components/PersonAvatar'
import { spacing } from '@/constants/layout'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { useErrorAlert } from '@/hooks/useErrorAlert'
import { formatTimeAgo } from '@/i18n/format'
import { showSnackbar } from '@/stores/snackbarStore'

export function JoinRequestCard({ groupId, member }: { groupId: string; member: Schemas['Member'] }) {
  const { t } = useTranslation('members')
  const showErrorAlert = useErrorAlert()
  const runConfirmedAction = useConfirmedAction()
  const approveMember = useApproveMember(groupId)
  const removeMember = useRemoveMember(groupId)
  const { id: userId, displayName: name } = member.user

  async function approveRequest() {
    try {
      await approveMember.mutateAsync(userId)
      showSnackbar({ message: t('approved', { name }) })
    } catch (error) {
      await showErrorAlert(error)
    }
  }

  function confirmDecline() {
    return runConfirmedAction(
      {
        title: t('declineTitle', { name }),
        message: t('declineMessage'),
        confirmLabel: t('decline'),
        isDestructive: true,
      },
      () => removeMember.mutateAsync(userId)
    )
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<PersonAvatar person={member.user} />}
        title={name}
        subtitle={`${member.householdName} · ${formatTimeAgo(member.joinedAt)}`}
      />
      <View style={styles.buttons}>
        <Button
          label={t('decline')}
          aria-label={t('declineLabel', { name })}
          variant="outline"
          isLoading={removeMember.isPending}
          onPress={confirmDecline}
          style={styles.button}
        />
        <Button
          label={t('approve')}
          aria-label={t('approveLabel', { name })}
          icon="check"
          isLoading={approveMember.isPending}
          onPress={approveRequest}
          style={styles.button}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
})
