import { createTitledCalendarText } from '@test/factories/sampleCalendars'
import { createFakeServices } from '@test/fakes/createFakeServices'
import { createAppStore } from './createAppStore'

const EVENT_COUNT = 200

const waitForNextTask = () => new Promise(resolve => setTimeout(resolve, 0))

/** Opens a file on a clock that expires every time slice, and waits for the first count. */
const startSlowParse = async () => {
  let now = 0
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 1000))
  const services = createFakeServices()
  const store = createAppStore(services)
  // The parser counts a block of text at a time, so the file spans several blocks.
  const titles = Array.from({ length: EVENT_COUNT }, (_, index) => `Lecture ${index} `.repeat(100))
  const file = services.files.addFile('timetable.ics', createTitledCalendarText(...titles))

  await store.getState().receiveFile(file)
  while (store.getState().session.progress === 0) await waitForNextTask()
  return store
}

afterEach(() => jest.restoreAllMocks())

it('reports the count before parsing has finished', async () => {
  const store = await startSlowParse()
  const { progress } = store.getState().session
  store.getState().closeSession(store.getState().session.id)

  expect(progress).toBeLessThan(EVENT_COUNT)
})

it('stops parsing when the session is closed', async () => {
  const store = await startSlowParse()

  store.getState().closeSession(store.getState().session.id)
  Date.now.mockClear()
  await waitForNextTask()
  await waitForNextTask()

  // A running parser reads the clock after every event.
  expect(Date.now).not.toHaveBeenCalled()
})

it('asks before a second file replaces one that is being parsed', async () => {
  const services = createFakeServices()
  jest.spyOn(services.files, 'readFile').mockReturnValue(new Promise(() => {}))
  jest.spyOn(services.system, 'showDialog').mockResolvedValue(null)
  const store = createAppStore(services)

  await store.getState().receiveFile(services.files.addFile('first.ics', ''))
  await store.getState().receiveFile(services.files.addFile('second.ics', ''))

  expect(store.getState().session.fileName).toBe('first.ics')
})

it('does not carry a denied calendarStatus over to the next file', async () => {
  const services = createFakeServices()
  const store = createAppStore(services)
  services.calendar.setPermission('denied')
  await store.getState().loadCalendars({ shouldPrompt: true })

  await store.getState().receiveFile(services.files.addFile('club.ics', ''))

  expect(store.getState().calendarStatus).toBe('loading')
})

it('opens one picker on a double tap', async () => {
  const services = createFakeServices()
  jest.spyOn(services.files, 'pickFile')
  const { chooseFile } = createAppStore(services).getState()

  await Promise.all([chooseFile(), chooseFile()])

  expect(services.files.pickFile).toHaveBeenCalledTimes(1)
})

it('keeps a session when an earlier one is closed', async () => {
  const services = createFakeServices()
  const store = createAppStore(services)
  await store.getState().receiveFile(services.files.addFile('first.ics', ''))
  const firstSessionId = store.getState().session.id
  while (!store.getState().session.errorCode) await waitForNextTask()
  await store.getState().receiveFile(services.files.addFile('second.ics', ''))

  store.getState().closeSession(firstSessionId)

  expect(store.getState().session.fileName).toBe('second.ics')
})
