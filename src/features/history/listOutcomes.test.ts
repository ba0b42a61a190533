import { createLink, createPlanItem, createRecordContent } from '@test/factories/history'
import { listOutcomes } from './listOutcomes'

const WRITTEN = { state: 'written' }
const UNDONE = { state: 'undone' }
const MISSING = { state: 'undone', error: 'missing' }

it.each([
  [[WRITTEN, WRITTEN], { status: 'created', error: null }],
  [[WRITTEN, { state: 'writing' }], { status: 'pending' }],
  [[WRITTEN, { state: 'failed', error: 'readOnly' }], { status: 'failed', error: 'readOnly' }],
  [[WRITTEN, { state: 'superseded' }], { status: 'created' }],
  [[{ state: 'superseded' }], { status: 'skipped', skipReason: 'superseded' }],
  [[UNDONE, { state: 'pending' }], { status: 'undone' }],
  [[UNDONE, MISSING], { status: 'undone', error: null }],
  [[MISSING], { status: 'undone', error: 'missing' }],
  [[WRITTEN, UNDONE], { status: 'kept', error: null }],
  [[{ state: 'written', error: 'edited' }], { status: 'kept', error: 'edited' }],
])('combines the links %j of one item into %j', (states, expectedOutcome) => {
  const links = states.map((state, index) => createLink({ index, itemIndex: 0, ...state }))
  const content = createRecordContent({ links, items: [createPlanItem()] })

  expect(listOutcomes(content)).toMatchObject([expectedOutcome])
})

it('lists a skipped item with its reason', () => {
  const items = [createPlanItem({ action: null, skipReason: 'duplicate' })]

  expect(listOutcomes(createRecordContent({ links: [], items }))).toMatchObject([
    { status: 'skipped', skipReason: 'duplicate' },
  ])
})
