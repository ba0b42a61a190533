import { act } from '@testing-library/react-native'

/** Makes the create of the event `title` wait. Returns the function that lets it continue. */
export const pauseCreateEvent = (calendar, title) => {
  const { createEvent } = calendar
  let resolvePause
  const pause = new Promise(resolve => {
    resolvePause = resolve
  })

  jest.spyOn(calendar, 'createEvent').mockImplementation(async (calendarId, snapshot) => {
    if (snapshot.title === title) await pause
    return createEvent(calendarId, snapshot)
  })
  return () => act(async () => resolvePause())
}
