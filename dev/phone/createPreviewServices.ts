import { formatIsoInstant } from '@/features/timeZone/isoDate'
import { createSnapshot } from '@test/factories/events'
import { createFakeCalendarGateway } from '@test/fakes/calendar/createFakeCalendarGateway'
import { PERSONAL_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createFakeServices } from '@test/fakes/createFakeServices'
import { createFakeFileGateway } from '@test/fakes/file/createFakeFileGateway'
import { getSampleDate } from '../samples/sampleText'

const pickBrowserFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input')
    input.type = 'file'
    input.onchange = () => resolve(input.files[0])
    input.oncancel = () => resolve(null)
    input.click()
  })

const createBrowserFileGateway = () => {
  const files = createFakeFileGateway()
  return {
    ...files,
    pickFile: async () => {
      const file = await pickBrowserFile()
      return file && files.addFile(file.name, new Uint8Array(await file.arrayBuffer()))
    },
  }
}

/** A fresh install on a phone with one appointment, which overlaps a sample fixture. */
export const createPreviewServices = () => {
  const calendar = createFakeCalendarGateway({ permission: 'undetermined' })
  const appointment = createSnapshot({
    title: 'Dentist',
    start: formatIsoInstant(getSampleDate(12).setHours(9, 30, 0, 0)),
    end: formatIsoInstant(getSampleDate(12).setHours(10, 0, 0, 0)),
    timeZone: null,
  })
  calendar.user.addEvent(PERSONAL_CALENDAR.id, appointment)

  return createFakeServices({ calendar, files: createBrowserFileGateway() })
}
