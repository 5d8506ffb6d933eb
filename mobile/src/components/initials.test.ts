import { getInitials } from './initials'

it.each([
  { name: 'Priya Nair', expected: 'PN' },
  { name: 'ángel de la Cruz', expected: 'ÁD' },
  { name: '🐝 U10 Hornets', expected: 'UH' },
  { name: '  Dana  ', expected: 'D' },
  { name: '𠮷田', expected: '𠮷' },
])('abbreviates "$name" to $expected', ({ name, expected }) => {
  expect(getInitials(name)).toBe(expected)
})
