import { createHouseholdInput, createHouseholdValues } from './householdForm'

it('leaves phone and email unshared by default', () => {
  const values = createHouseholdValues({ name: 'Nair family', phone: '+14155550132', email: 'priya@example.com' })

  expect(values).toMatchObject({ sharePhone: false, shareEmail: false })
})

it('omits the empty child row from the request', () => {
  const input = createHouseholdInput(createHouseholdValues({ name: 'Nair family' }))

  expect(input.children).toEqual([])
})

it('keeps the id of an existing child', () => {
  const children = [{ id: 'child-1', name: 'Anaya' }]

  const input = createHouseholdInput(createHouseholdValues({ name: 'Nair family', children }))

  expect(input.children).toEqual(children)
})
