import type { Backend } from './backend'
import { getLocalTime } from './schedule'
import { createShareLink } from './shareLinks'

const LONGEST_GROUP_NAME = 'Featherstonehaugh-Montgomery Elementary Spring Fair Planning'

interface WebPage {
  name: string
  status: number
  /** Arranges the page's data, and returns its URL. */
  createUrl: (backend: Backend) => Promise<string> | string
}

function describeFixedPage(name: string, path: string, status = 200): WebPage {
  return { name, status, createUrl: (backend) => backend.url + path }
}

async function createInviteUrl(backend: Backend): Promise<string> {
  const group = await backend.createGroup(await backend.createUser(), {
    name: LONGEST_GROUP_NAME,
    privacy: 'adminApproval',
  })
  return `${backend.url}/join/${group.inviteCode}`
}

async function createScheduleUrl(backend: Backend): Promise<string> {
  const user = await backend.createUser()
  const group = await backend.createGroup(user, { name: LONGEST_GROUP_NAME })
  for (const [index, type] of (['practice', 'game', 'tournament', 'other'] as const).entries()) {
    await backend.createEvent(user, group.id, {
      title: 'W'.repeat(120),
      type,
      start: getLocalTime(index + 1, '09:00'),
      end: getLocalTime(index + 2, '17:00'),
      location: 'W'.repeat(200),
      arrivalLeadMin: 20,
    })
  }
  return createShareLink(user, 'schedule')
}

/** Every page that the server renders, with the longest text that it accepts. */
export const webPages: WebPage[] = [
  describeFixedPage('home', '/'),
  { name: 'invite', status: 200, createUrl: createInviteUrl },
  describeFixedPage('invite-unknown', '/join/UNKNOWN', 404),
  { name: 'schedule-long-text', status: 200, createUrl: createScheduleUrl },
  {
    name: 'schedule-empty',
    status: 200,
    createUrl: async (backend) => createShareLink(await backend.createUser(), 'schedule'),
  },
  describeFixedPage('schedule-revoked', '/schedule/UNKNOWN', 404),
  describeFixedPage('privacy', '/privacy'),
  describeFixedPage('terms', '/terms'),
  describeFixedPage('support', '/support'),
  describeFixedPage('delete-account', '/delete-account'),
  describeFixedPage('not-found', '/missing', 404),
]
