import type { Locator } from '@playwright/test'

import { getTimeFromNow, unwrapResponse } from '../support/backend'
import { getVisibleText, goBack, openTab, pressDialogButton, setAirplaneMode } from '../support/device'
import {
  createOrganizedGroup,
  getLocalDate,
  openCard,
  openCreateForm,
  setDateField,
  splitLocalTime,
  updateEvent,
} from '../support/schedule'
import { test } from '../support/test'
import { captureScreen } from './captureScreen'
import { createSeason } from './season'

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView())
}

test('schedule', async ({ backend, openApp }) => {
  const { admin, groupId } = await createSeason(backend)
  const page = await openApp({ user: admin, groupId })

  await openTab(page, 'Schedule')
  await page
    .getByRole('radio', { name: /, 2 items$/ })
    .nth(1)
    .click()
  await captureScreen(page, 'schedule-month')
  await page.getByRole('radio', { name: 'All my groups' }).click()
  await page.getByRole('button', { expanded: true }).click()
  await page.getByRole('button', { name: 'Pinewood Derby' }).waitFor()
  await captureScreen(page, 'schedule-all-groups')
  await page.getByRole('checkbox', { name: 'My sign-ups' }).click()
  await captureScreen(page, 'schedule-my-sign-ups')
})

test('calendar links', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const page = await openApp({ user: admin, groupId })

  await openTab(page, 'Schedule')
  await page.getByRole('button', { name: 'Calendar links' }).click()
  await page.getByRole('button', { name: 'Add to my calendar' }).click()
  await pressDialogButton(page, 'Cancel')
  await captureScreen(page, 'schedule-calendar-links')
})

test('schedule with no dates', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const page = await openApp({ user: admin, groupId })

  await openTab(page, 'Schedule')
  await page.getByRole('button', { name: 'Add an event' }).waitFor()
  await captureScreen(page, 'schedule-empty')
  await page.route('**/me/schedule*', () => {})
  await page.getByRole('button', { name: 'Next month' }).click()
  await captureScreen(page, 'schedule-loading')
  await setAirplaneMode(page, true)
  await page.unrouteAll()
  await page.getByRole('button', { name: 'Next month' }).click()
  await page.getByRole('button', { name: 'Try again' }).waitFor()
  await captureScreen(page, 'schedule-error')
})

test('event detail', async ({ backend, openApp }) => {
  const { admin, groupId } = await createSeason(backend)
  const page = await openApp({ user: admin, groupId })

  await openCard(page, 'vs. Blue Comets')
  await page.getByRole('tab', { name: '4 Going' }).waitFor()
  await captureScreen(page, 'event-detail')
  await scrollToTop(page.getByRole('heading', { name: 'Who’s coming' }))
  await captureScreen(page, 'event-attendance')
  await goBack(page)

  await openCard(page, 'Riverside Park')
  await page.getByRole('button', { name: 'Cancel event' }).click()
  await page.getByRole('textbox', { name: 'Reason' }).fill('Field closed for rain')
  await captureScreen(page, 'event-cancel')
  await pressDialogButton(page, 'Cancel this date')
  await page.getByRole('button', { name: 'Restore event' }).waitFor()
  await scrollToTop(page.getByRole('alert').first())
  await captureScreen(page, 'event-cancelled')
})

test('event states', async ({ backend, openApp }) => {
  const { admin, group, groupId } = await createOrganizedGroup(backend)
  const event = await backend.createEvent(admin, groupId, { location: 'Riverside Park, Field 2', spots: 8 })
  const page = await openApp({ user: await backend.createMember(group), groupId })

  await openCard(page, 'Practice')
  await getVisibleText(page, 'Reminder at').waitFor()
  await setAirplaneMode(page, true)
  await page.getByRole('radio', { name: 'Going' }).click()
  await captureScreen(page, 'event-pending')
  await unwrapResponse(admin.api.DELETE('/events/{eventId}', { params: { path: { eventId: event.id } } }))
  await setAirplaneMode(page, false)
  await getVisibleText(page, 'This event is no longer available').waitFor()
  await captureScreen(page, 'event-deleted')
})

test('event form', async ({ backend, openApp }) => {
  const { admin, groupId } = await createSeason(backend)
  const page = await openApp({ user: admin, groupId })

  await page.getByRole('button', { name: 'Add', exact: true }).click()
  await captureScreen(page, 'create-menu')
  await pressDialogButton(page, 'Close')
  await openCreateForm(page, 'Event')
  await captureScreen(page, 'event-form')
  await setDateField(page, 'Date', splitLocalTime(getTimeFromNow(-60)).date)
  await setDateField(page, 'Starts', splitLocalTime(getTimeFromNow(-60)).time)
  await page.getByRole('button', { name: 'Save' }).click()
  await captureScreen(page, 'event-form-errors')

  await page.getByRole('textbox', { name: 'Title' }).fill('Goalie clinic')
  await setDateField(page, 'Date', getLocalDate(3))
  await page.getByRole('switch', { name: 'More than one day' }).click()
  await page.getByRole('switch', { name: 'Repeat weekly' }).click()
  await scrollToTop(getVisibleText(page, 'First day'))
  await captureScreen(page, 'event-form-repeat')
  await page.getByRole('radio', { name: 'Selected families' }).click()
  await page.getByRole('checkbox', { name: 'Nair family' }).click()
  await page.getByRole('checkbox', { name: 'Okafor family' }).click()
  await captureScreen(page, 'event-form-families')
  await pressDialogButton(page, 'Done')
  await scrollToTop(page.getByRole('heading', { name: 'Who’s invited' }))
  await captureScreen(page, 'event-form-invitees')
})

test('event edit', async ({ backend, openApp }) => {
  const { admin, groupId, practice } = await createSeason(backend)
  const page = await openApp({ user: admin, groupId })

  await openCard(page, 'Riverside Park')
  await page.getByRole('button', { name: 'Edit', exact: true }).click()
  await setDateField(page, 'Starts', '18:00')
  await page.getByRole('radio', { name: 'All upcoming dates' }).click()
  await page.getByRole('button', { name: 'Save 7 dates' }).waitFor()
  await captureScreen(page, 'event-edit-series')

  await page.getByRole('radio', { name: 'This date only' }).click()
  await updateEvent(admin, practice, { title: 'Practice and team photo' })
  await page.getByRole('button', { name: 'Save this date' }).click()
  await page.getByRole('alert').waitFor()
  await captureScreen(page, 'event-edit-conflict')
})

test('sign-ups', async ({ backend, openApp }) => {
  const { admin, groupId } = await createSeason(backend)
  const page = await openApp({ user: admin, groupId })

  await openCard(page, 'Game day snacks')
  await captureScreen(page, 'sign-up-detail')
  await page.getByRole('button', { name: 'Add a note' }).click()
  await captureScreen(page, 'sign-up-note')
  await pressDialogButton(page, 'Close')
  await page.getByRole('button', { name: 'Full, Water and cups' }).click()
  await page.getByRole('alert').waitFor()
  await page.getByRole('button', { name: 'Release Orange slices' }).click()
  await captureScreen(page, 'sign-up-full')
  await page.getByRole('button', { name: 'Dismiss' }).click()
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' })
  await goBack(page)

  await openCard(page, 'Field set-up')
  await page.getByRole('button', { name: 'Edit', exact: true }).click()
  await page.getByRole('radio', { name: 'All upcoming dates' }).click()
  await page.getByRole('button', { name: 'Increase spots for item 1' }).click()
  await captureScreen(page, 'sign-up-edit-series')
  await scrollToTop(page.getByRole('heading', { name: 'dates will change' }))
  await captureScreen(page, 'sign-up-edit-dates')
  await page.getByRole('button', { name: 'Cancel' }).click()
  await pressDialogButton(page, 'Discard')
  await goBack(page)

  await openCreateForm(page, 'Sign-up')
  await page.getByRole('radio', { name: 'Snacks' }).click()
  await captureScreen(page, 'sign-up-form')
  await page.getByRole('radio', { name: 'With an event' }).click()
  await page.getByRole('button', { name: 'Event, Choose an event' }).click()
  await page.getByRole('dialog').getByRole('radio', { name: 'Blue Comets' }).waitFor()
  await captureScreen(page, 'sign-up-form-events')
})
