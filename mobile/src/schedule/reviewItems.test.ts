import type { Schemas } from '@/api/types'
import { createScanItemFixture } from '@/testing/scanFixtures'

import { buildEventInput } from './eventValues'
import { applyFormValues, createReviewItem, filterItems, listBulkInviteeItems } from './reviewItems'

const createItem = (overrides?: Partial<Schemas['ScanItem']>) =>
  createReviewItem(createScanItemFixture(overrides), 'household-1')

describe('createReviewItem', () => {
  it('makes an appointment private to the household', () => {
    expect(createItem({ isAppointment: true }).values.invitees).toEqual(['household-1'])
  })

  it('names an item that has no title after its type', () => {
    expect(createItem({ title: '' }).values.title).toBe('Game')
  })

  it('keeps the days of an all-day item', () => {
    const range = { start: new Date(2027, 2, 13).toISOString(), end: new Date(2027, 2, 15).toISOString() }

    expect(buildEventInput(createItem({ ...range, isAllDay: true }).values)).toMatchObject(range)
  })
})

describe('applyFormValues', () => {
  it('resolves the guesses', () => {
    const item = createItem({ isMeridiemGuessed: true })

    expect(applyFormValues(item, item.values).guesses).toEqual([])
  })

  it('keeps the duplicate flag until the start changes', () => {
    const item = createItem({ isDuplicate: true })
    const movedValues = createItem({ start: '2027-03-07T09:00:00-05:00' }).values

    expect(applyFormValues(item, item.values).isDuplicate).toBe(true)
    expect(applyFormValues(item, movedValues).isDuplicate).toBe(false)
  })
})

describe('filterItems', () => {
  it('matches the source text without regard to case or accents', () => {
    const expected = createItem({ title: 'Game', sourceText: 'Águilas vs Foxes' })

    expect(filterItems([createItem(), expected], 'aguilas')).toEqual([expected])
  })
})

describe('listBulkInviteeItems', () => {
  it('leaves out an appointment among other events', () => {
    const game = createItem()

    expect(listBulkInviteeItems([game, createItem({ isAppointment: true })])).toEqual([game])
  })

  it('includes appointments when there is nothing else', () => {
    const appointments = [createItem({ isAppointment: true }), createItem({ isAppointment: true })]

    expect(listBulkInviteeItems(appointments)).toEqual(appointments)
  })
})
