import { parseInviteCode } from './inviteLinks'

it.each([
  'https://cubby.example.com/join/ABCDEFGH23',
  'https://cubby.example.com/join/ABCDEFGH23/?source=sms',
  'cubby://join/ABCDEFGH23',
  'exp://192.168.1.2:8081/--/join/ABCDEFGH23',
])('reads the code of %s', (url) => {
  expect(parseInviteCode(url)).toBe('ABCDEFGH23')
})

it.each(['cubby://', 'https://cubby.example.com/join/', 'cubby://join/../me'])('finds no code in %s', (url) => {
  expect(parseInviteCode(url)).toBeUndefined()
})
