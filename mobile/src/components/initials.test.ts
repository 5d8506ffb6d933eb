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

it.each(['Familia García', 'La familia García', 'The Garcías'])('skips the generic prefix of "%s"', (name) => {
  expect(getInitials(name, 1)).toBe('G')
})
