import dayjs from 'dayjs'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import type { DateTimePickerProps } from '@/device/DeviceServices'

import { DialogFrame } from './DialogFrame'

const formats = { date: 'YYYY-MM-DD', time: 'HH:mm' }

/** A dialog with the browser's date or time input. Like a system picker, it cannot return a value out of range. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation()
  const [text, setText] = useState(dayjs(value).format(formats[mode]))

  function confirmValue() {
    const dateText = mode === 'date' ? text : dayjs(value).format(formats.date)
    const timeText = mode === 'time' ? text : dayjs(value).format(formats.time)
    const time = dayjs(`${dateText}T${timeText}`).valueOf()
    onConfirm(new Date(Math.min(Math.max(time, minimumDate?.getTime() ?? time), maximumDate?.getTime() ?? Infinity)))
  }

  return (
    <DialogFrame title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={`Picked ${mode}`}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ fontSize: 18, padding: 12 }}
      />
      <Button label={t('done')} isDisabled={text === ''} onPress={confirmValue} />
      <Button label={t('cancel')} variant="text" onPress={onCancel} />
    </DialogFrame>
  )
}
