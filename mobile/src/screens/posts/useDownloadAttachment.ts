import { useMutation } from '@tanstack/react-query'

import { useOpenAttachment } from '@/api/uploads'
import { useErrorAlert } from '@/hooks/useErrorAlert'

/** Downloads an attachment and offers it to other apps. A failure shows an alert. */
export function useDownloadAttachment() {
  const showErrorAlert = useErrorAlert()

  return useMutation({
    mutationFn: useOpenAttachment(),
    onError: (error) => void showErrorAlert(error),
  })
}
