import type { Schemas } from '@/api/types'

export function createScanItemFixture(overrides: Partial<Schemas['ScanItem']> = {}): Schemas['ScanItem'] {
  return {
    title: 'vs. Blue Comets',
    type: 'game',
    start: '2027-03-06T09:00:00-05:00',
    isAllDay: false,
    location: 'Maple Middle School',
    sourceText: 'Sat 3/6 9:00',
    isPast: false,
    isAppointment: false,
    isAllDayGuessed: false,
    isMeridiemGuessed: false,
    isDateOrderGuessed: false,
    isRepeatUnbounded: false,
    isDuplicate: false,
    ...overrides,
  }
}
