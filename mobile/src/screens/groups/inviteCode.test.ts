import { parseTypedInvite } from './inviteCode'

it.each([
  'ABCDE23456',
  ' abcde 23456 ',
  'abcde-23456',
  'https://cubby.example/join/ABCDE23456',
  'Join U10 Hornets on Cubby: https://cubby.example/join/ABCDE23456 Or enter the code ABCDE 23456 in the app.',
])('finds the code in "%s"', (text) => {
  expect(parseTypedInvite(text)).toBe('ABCDE23456')
})

it.each(['', 'ABCDE', 'ABCDE234567', 'ABCDE2345/', 'https://example.com/about'])('finds no code in "%s"', (text) => {
  expect(parseTypedInvite(text)).toBeUndefined()
})
