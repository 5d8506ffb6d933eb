import { useTranslation } from 'react-i18next'

import { useEventSignUps } from '@/api/signUps'
import { Notice } from '@/components/Notice'
import { SectionLabel } from '@/components/SectionLabel'
import { SignUpCard } from '@/components/SignUpCard'
import { useIsOnline } from '@/hooks/useIsOnline'

/** The sign-ups that are linked to an event, if any. */
export function EventSignUps({ eventId }: { eventId: string }) {
  const { t } = useTranslation('events')
  const noticeKind = useIsOnline() ? 'error' : 'offline'
  const { data: signUps, error, refetch } = useEventSignUps(eventId)

  if (!signUps)
    return error && <Notice kind={noticeKind} message={t('detail.signUpsFailed')} onPress={() => void refetch()} />
  if (signUps.length === 0) return null
  return (
    <>
      <SectionLabel>{t('detail.signUps')}</SectionLabel>
      {signUps.map((signUp) => (
        <SignUpCard key={signUp.id} signUp={signUp} />
      ))}
    </>
  )
}
