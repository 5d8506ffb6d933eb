import { randomUUID } from 'expo-crypto'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type FlatList } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useThread } from '@/api/threads'
import type { Schemas } from '@/api/types'
import { ComposerBar } from '@/components/ComposerBar'
import { QueryBoundary } from '@/components/QueryBoundary'
import type { RootScreenProps } from '@/navigation/types'
import { setDraftText, useDraft } from '@/stores/draftStore'
import { enqueueWrite } from '@/stores/offlineQueueStore'

import { MessageHistory } from './MessageHistory'
import type { MessageItem } from './messageItems'
import { MessageSkeleton } from './MessageSkeleton'
import { useThreadHeader } from './useThreadHeader'

export function ThreadScreen({ route }: RootScreenProps<'Thread'>) {
  const { t } = useTranslation('chat')
  const threadQuery = useThread(route.params.threadId)

  return (
    <QueryBoundary query={threadQuery} skeleton={<MessageSkeleton />} notFoundTitle={t('unavailable')}>
      {(thread) => <ThreadView key={thread.id} thread={thread} />}
    </QueryBoundary>
  )
}

function ThreadView({ thread }: { thread: Schemas['Thread'] }) {
  const insets = useSafeAreaInsets()
  const listRef = useRef<FlatList<MessageItem>>(null)
  useThreadHeader(thread)

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <View style={styles.fill}>
        <MessageHistory thread={thread} listRef={listRef} />
      </View>
      <MessageComposer thread={thread} onSent={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })} />
    </KeyboardAvoidingView>
  )
}

function MessageComposer({ thread, onSent }: { thread: Schemas['Thread']; onSent: () => void }) {
  const { t } = useTranslation('chat')
  const draft = useDraft(thread.id)

  function enqueueMessage(text: string) {
    enqueueWrite({
      kind: 'message',
      groupId: thread.groupId,
      threadId: thread.id,
      messageId: randomUUID(),
      text,
      createdAt: new Date().toISOString(),
    })
    setDraftText(thread.id, '')
    onSent()
  }

  return (
    <ComposerBar
      label={t('message')}
      value={draft?.text ?? ''}
      onChangeText={(text) => setDraftText(thread.id, text)}
      onSend={enqueueMessage}
    />
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
