import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/errors'
import { useOpenAttachment } from '@/api/uploads'
import { useDeviceServices } from '@/device/DeviceServicesContext'

/** Downloads an attachment and offers it to other apps. A failure shows an alert. */
export function useDownloadAttachment() {
  const { showAlert } = useDeviceServices()

  return useMutation({
    mutationFn: useOpenAttachment(),
    onError: (error) => void showAlert({ title: getErrorMessage(error) }),
  })
}
