import { getCommonName } from './parameters'

it.each([
  [';cn=Coach;ROLE=CHAIR', 'Coach'],
  [';CN="Coach; U12"', 'Coach; U12'],
  [';X-NOTE="a;CN=Referee";CN=Coach', 'Coach'],
  [';X-CN=Referee', undefined],
  ['', undefined],
])('reads CN in %j as %j', (parameterText, expected) => {
  expect(getCommonName({ parameterText })).toBe(expected)
})
