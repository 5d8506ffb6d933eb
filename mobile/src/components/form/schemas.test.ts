import { createRequiredTextSchema, createTextSchema } from './schemas'

it('counts an emoji as one character', () => {
  expect(createTextSchema(2).safeParse('🐝🐝').success).toBe(true)
})

it('names the limit of text that is too long', () => {
  expect(createTextSchema(2).safeParse('abc').error?.issues[0]?.message).toBe('Use 2 characters or fewer')
})

it('rejects required text that consists of spaces', () => {
  expect(createRequiredTextSchema(10).safeParse('   ').error?.issues[0]?.message).toBe('Fill this in')
})
