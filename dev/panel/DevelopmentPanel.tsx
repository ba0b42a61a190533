import { CalendarSection } from './CalendarSection'
import { DeviceSection } from './DeviceSection'
import { FileSection } from './FileSection'
import { useCalendarUpdates } from './useCalendarUpdates'

export const DevelopmentPanel = ({ services, launchApp, shareSample }) => {
  useCalendarUpdates(services.calendar)

  return (
    <>
      <FileSection files={services.files} onShareSample={shareSample} />
      <DeviceSection services={services} onRestart={launchApp} />
      <CalendarSection calendar={services.calendar} />
    </>
  )
}
