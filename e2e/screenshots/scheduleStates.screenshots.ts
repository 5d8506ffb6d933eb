import type { Page } from '@playwright/test'

import { unwrapResponse, type Backend } from '../support/backend'
import { getVisibleText, goBack, openTab, setAirplaneMode } from '../support/device'
import {
  claimSlot,
  createOrganizedGroup,
  createSignUp,
  getLocalTime,
  openCard,
  openCreateForm,
  setRsvp,
  updateEvent,
} from '../support/schedule'
import { test } from '../support/test'
import { captureScreen } from './captureScreen'
import { captureText } from './captureText'

const LONG_GROUP_NAME = 'Northwest Metropolitan Youth Soccer Association Under-10 Red'
const LONG_TITLE = 'Tri-County Spring Invitational Championship Quarterfinal Tie'
const LONG_SIGN_UP_TITLE = 'End-of-season banquet decorations, refreshments and clean-up'
const LONG_LOCATION = 'Eleanor Roosevelt Intergenerational Recreation Center Gym 12'
const LONG_PERSON_NAME = 'María de los Ángeles Featherstonehaugh-Montgomery de la Vega'

/** Captures the first load and the error of the screen that `openScreen` opens, which requests `urlPattern`. */
async function captureLoadStates(page: Page, name: string, urlPattern: string, openScreen: () => Promise<void>) {
  let failRequests = () => {}
  const failure = new Promise<void>((resolve) => (failRequests = resolve))
  await page.route(urlPattern, (route) => failure.then(() => route.fulfill({ status: 503 })))
  await openScreen()
  await captureScreen(page, `${name}-loading`)
  failRequests()
  await captureText(page, 'Try again', `${name}-error`)
}

/** Creates a group with 60-character names, a full event and a crowded sign-up. */
async function createCrowdedGroup(backend: Backend) {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin, { name: LONG_GROUP_NAME, description: LONG_LOCATION })
  const children = [{ name: LONG_PERSON_NAME }, { name: 'Eli' }, { name: 'Nora' }]
  const body = { name: 'Whitfield family', children }
  await unwrapResponse(admin.api.PUT('/groups/{groupId}/household', { params: { path: { groupId: group.id } }, body }))
  const event = await backend.createEvent(admin, group.id, {
    title: LONG_TITLE,
    type: 'tournament',
    start: getLocalTime(1, '08:00'),
    spots: 7,
  })
  await updateEvent(admin, event, { start: getLocalTime(1, '07:30'), location: LONG_LOCATION })
  const slots = [{ label: LONG_SIGN_UP_TITLE, capacity: 12 }]
  const signUp = await createSignUp(admin, group.id, { title: LONG_SIGN_UP_TITLE, slots })
  for (const name of [LONG_PERSON_NAME, 'Priya Nair', 'Wei Chen', 'Kim Lee', 'Ana Ruiz', 'Sam Bell', 'Omar Aziz']) {
    const member = await backend.createMember(group, name)
    await setRsvp(member, event.id, 'going')
    await claimSlot(member, signUp, 0)
  }
  return { admin, groupId: group.id }
}

test('crowded group with long names', async ({ backend, openApp }) => {
  const { admin, groupId } = await createCrowdedGroup(backend)
  const page = await openApp({ user: admin, groupId })
  await captureText(page, LONG_SIGN_UP_TITLE, 'home-long-names')
  await page.getByRole('radio', { name: 'Going' }).click()
  await page.getByRole('alert').evaluate((element) => element.scrollIntoView({ block: 'center' }))
  await captureScreen(page, 'home-refused')
  await page.getByRole('button', { name: 'Dismiss', exact: true }).click()

  await page.getByRole('radio', { name: 'Maybe' }).click()
  await openCard(page, LONG_TITLE)
  await captureText(page, 'No reply', 'event-long-names')
  await goBack(page)
  await openCard(page, LONG_SIGN_UP_TITLE)
  await captureText(page, '7 of 12', 'sign-up-long-names')
})

test('offline schedule', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  await backend.createEvent(admin, groupId, { title: 'Team picnic', type: 'other', start: getLocalTime(1, '12:00') })
  await createSignUp(admin, groupId)
  const page = await openApp({ user: admin, groupId })
  await openCard(page, 'Game day snacks')
  await getVisibleText(page, '0 of 1').waitFor()

  await setAirplaneMode(page, true)
  await page.getByRole('button', { name: 'Claim Orange slices' }).click()
  await captureText(page, 'Pending', 'sign-up-pending')
  await goBack(page)
  await page.getByRole('radio', { name: 'Going' }).click()
  await captureText(page, '2 updates', 'home-offline')
  await openCard(page, 'Team picnic')
  await captureScreen(page, 'event-offline')
  await goBack(page)
  await openCreateForm(page, 'Sign-up')
  await captureScreen(page, 'sign-up-form-offline')
  await page.getByRole('button', { name: 'Save' }).click()
  await captureScreen(page, 'sign-up-form-errors')
})

test('deleted sign-up', async ({ backend, openApp }) => {
  const { admin, group, groupId } = await createOrganizedGroup(backend)
  const signUp = await createSignUp(admin, groupId)
  const page = await openApp({ user: await backend.createMember(group), groupId })
  await openCard(page, 'Game day snacks')

  await unwrapResponse(admin.api.DELETE('/signups/{signUpId}', { params: { path: { signUpId: signUp.id } } }))
  await captureText(page, 'no longer available', 'sign-up-deleted')
})

test('longest month name', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const page = await openApp({ user: admin, groupId })
  await openTab(page, 'Schedule')

  do await page.getByRole('button', { name: 'Next month' }).click()
  while (await page.getByRole('button', { name: /^September \d{4}$/ }).isHidden())
  await captureText(page, 'Add an event', 'schedule-september')
})

test('load states of calendar links', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const page = await openApp({ user: admin, groupId })
  await openTab(page, 'Schedule')

  await captureLoadStates(page, 'calendar-links', '**/me/share-links', () =>
    page.getByRole('button', { name: 'Calendar links' }).click()
  )
})

test('load states of an event and a sign-up', async ({ backend, openApp }) => {
  const { admin, group, groupId } = await createOrganizedGroup(backend)
  const member = await backend.createMember(group)
  const event = await backend.createEvent(admin, groupId, { title: 'Team picnic' })
  const signUp = await createSignUp(admin, groupId)
  // A blank page precedes the app's, whose lists would otherwise put both items in the cache.
  const page = await openApp({ user: member, groupId, url: 'about:blank' })
  await page.route(/\/(feed|me\/schedule)/, () => {})
  await page.goto('/')
  await page.getByRole('button', { name: /^Notifications/ }).click()

  await captureLoadStates(page, 'event', `**/events/${event.id}`, () => openCard(page, event.title))
  await goBack(page)
  await captureLoadStates(page, 'sign-up', `**/signups/${signUp.id}`, () => openCard(page, signUp.title))
})
