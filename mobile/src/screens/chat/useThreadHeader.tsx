import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useGroup } from '@/api/groups'
import { useDeleteThread, useSetThreadMute } from '@/api/threads'
import type { Schemas } from '@/api/types'
import { HeaderButton } from '@/components/HeaderButton'
import { Text } from '@/components/Text'
import type { SheetAction } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { useErrorAlert } from '@/hooks/useErrorAlert'
import { showSnackbar } from '@/stores/snackbarStore'

import { getThreadTitle } from './threadText'

/** The width that the back button and the menu button leave unavailable to the title. */
const HEADER_BUTTONS_WIDTH = 150
/** The header's fixed height holds two lines up to this font scale. */
const MAX_FONT_SCALE = 1.1

interface ThreadProps {
  thread: Schemas['Thread']
}

/** Shows the names of `thread` and its group, and the thread's menu, in the screen's header. */
export function useThreadHeader(thread: Schemas['Thread']): void {
  const navigation = useNavigation()

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => <ThreadTitle thread={thread} />,
      headerRight: () => <ThreadMenuButton thread={thread} />,
    })
    return () => navigation.setOptions({ headerTitle: undefined, headerRight: undefined })
  }, [navigation, thread])
}

function ThreadTitle({ thread }: ThreadProps) {
  const { t } = useTranslation('chat')
  const { width } = useWindowDimensions()
  const groupName = useGroup(thread.groupId).data?.name
  const textProps = { numberOfLines: 1, isCentered: true, maxFontSizeMultiplier: MAX_FONT_SCALE }

  return (
    <View style={{ maxWidth: width - HEADER_BUTTONS_WIDTH }}>
      <Text variant="cardTitle" role="heading" style={styles.title} {...textProps}>
        {getThreadTitle(thread)}
      </Text>
      <Text variant="caption" {...textProps}>
        {[thread.isMuted && t('muted'), groupName].filter(Boolean).join(' · ')}
      </Text>
    </View>
  )
}

function ThreadMenuButton({ thread }: ThreadProps) {
  const { t } = useTranslation(['chat', 'common'])
  const navigation = useNavigation()
  const device = useDeviceServices()
  const showErrorAlert = useErrorAlert()
  const runConfirmedAction = useConfirmedAction()
  const setMute = useSetThreadMute(thread)
  const deleteThread = useDeleteThread(thread)
  const muteKey = thread.isMuted ? 'unmute' : 'mute'

  function toggleMute() {
    setMute.mutateAsync(!thread.isMuted).then(() => showSnackbar({ message: t(`${muteKey}.done`) }), showErrorAlert)
  }

  function confirmDelete() {
    const confirmation = { title: t('deleteTopic.title', { title: thread.title }), message: t('deleteTopic.message') }
    void runConfirmedAction({ ...confirmation, confirmLabel: t('common:delete'), isDestructive: true }, async () => {
      await deleteThread.mutateAsync()
      navigation.goBack()
    })
  }

  function showMenu() {
    const actions: SheetAction[] = [
      { label: t(`${muteKey}.action`), onPress: toggleMute },
      { label: t('viewMembers'), onPress: () => navigation.navigate('Members', { groupId: thread.groupId }) },
    ]
    if (thread.canDelete) actions.push({ label: t('deleteTopic.action'), isDestructive: true, onPress: confirmDelete })
    device.showActionSheet({ title: getThreadTitle(thread), actions })
  }

  return <HeaderButton icon="more-horizontal" label={t('options')} onPress={showMenu} />
}

const styles = StyleSheet.create({ title: { lineHeight: 21 } })
