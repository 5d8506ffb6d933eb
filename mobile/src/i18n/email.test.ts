import { formatEmail } from './email'

it('allows a line break between the parts of an address, but not before its top-level domain', () => {
  const parts = formatEmail('lucia.garcia@mail.example.com').split('\u200B')

  expect(parts).toEqual(['lucia', '.garcia', '@mail', '.example.com'])
})
