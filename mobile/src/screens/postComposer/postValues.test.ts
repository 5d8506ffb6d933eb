import { createPostFixture } from '@/testing/postFixtures'

import { buildPostInput, buildPostPatch, createPostValues, postSchema, type PostValues } from './postValues'

const parseValues = (overrides: Partial<PostValues>) => postSchema.safeParse({ ...createPostValues(), ...overrides })
const createOptions = (...labels: string[]) => labels.map((label) => ({ label }))

it('adds https to a link that has no scheme', () => {
  expect(parseValues({ links: [{ url: ' example.com/form ' }] }).data?.links).toEqual([
    { url: 'https://example.com/form' },
  ])
})

it.each(['javascript:alert(1)', 'javascript:a.b', 'ftp://example.com', 'https://bank.com@other.com', 'two words.com'])(
  'refuses the link %s',
  (url) => {
    expect(parseValues({ links: [{ url }] }).error?.issues).toMatchObject([{ path: ['links', 0, 'url'] }])
  }
)

it('requires two poll options', () => {
  const { error } = parseValues({ pollOptions: createOptions('Pizza', ' ') })

  expect(error?.issues).toMatchObject([
    { path: ['pollOptions', 1, 'label'], message: 'A poll needs at least 2 options' },
  ])
})

it('refuses a repeated poll option', () => {
  const { error } = parseValues({ pollOptions: createOptions('Pizza', 'Tacos', 'pizza') })

  expect(error?.issues).toMatchObject([{ path: ['pollOptions', 2, 'label'] }])
})

it('omits blank links and poll options from the post', () => {
  const values = { ...createPostValues(), links: [{ url: '' }], pollOptions: createOptions('Pizza', '', 'Tacos') }

  expect(buildPostInput(values, [])).toMatchObject({ links: [], poll: { options: ['Pizza', 'Tacos'] } })
})

it('unlinks the event that the author removed', () => {
  const post = createPostFixture({ link: { eventId: 'event-1', title: 'Practice', start: '2027-03-06T14:00:00Z' } })

  const actual = buildPostPatch({ ...createPostValues(post), scheduleLink: null }, [], post)

  expect(actual).toMatchObject({ eventId: null, signUpId: null })
})

it('leaves the link of a post whose event was deleted', () => {
  const post = createPostFixture({ expiresAt: '2027-03-06T15:00:00Z' })

  expect(buildPostPatch(createPostValues(post), [], post)).not.toHaveProperty('eventId')
})
