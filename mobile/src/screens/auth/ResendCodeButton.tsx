import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/errors'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { showSnackbar } from '@/stores/snackbarStore'

/** A new code invalidates the previous one, so the button waits for that one to arrive. */
const COOLDOWN_SECONDS = 30

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<void> }) {
  const { t } = useTranslation('auth')
  const [secondsLeft, setSecondsLeft] = useState(COOLDOWN_SECONDS)
  const resend = useMutation({
    mutationFn: sendCode,
    onSuccess() {
      setSecondsLeft(COOLDOWN_SECONDS)
      showSnackbar({ message: t('code.resent') })
    },
  })

  useEffect(() => {
    if (secondsLeft === 0) return
    const timer = setTimeout(() => setSecondsLeft(secondsLeft - 1), 1000)
    return () => clearTimeout(timer)
  }, [secondsLeft])

  return (
    <>
      {resend.error && <Notice kind="error" message={getErrorMessage(resend.error)} />}
      <Button
        label={secondsLeft > 0 ? t('code.resendIn', { seconds: secondsLeft }) : t('code.resend')}
        variant="text"
        isDisabled={secondsLeft > 0}
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </>
  )
}
