import { Button } from '@/components/Button'
import type { StatusContent } from '@/components/StatusMessage'
import { StatusView } from '@/components/StatusView'
import { formatNumber } from '@/features/formatting/countFormat'
import { useAppStore } from '@/store/StoreProvider'
import { MAX_EVENT_COUNT, MAX_FILE_BYTES, type FileErrorCode } from '@/types/FileError'

const BYTES_PER_MEGABYTE = 1024 * 1024

const describeFileError = (errorCode: FileErrorCode, fileName: string): StatusContent => {
  switch (errorCode) {
    case 'notCalendar':
      return {
        icon: 'file-alert-outline',
        title: 'This is not a calendar file',
        message: `${fileName} has no calendar in it. Ask the sender to export it again as an .ics file.`,
      }
    case 'unreadable':
      return {
        icon: 'file-question-outline',
        title: 'This file could not be read',
        message: `Save ${fileName} to this phone first, then choose it here.`,
      }
    case 'empty':
      return {
        icon: 'file-outline',
        title: 'This file is empty',
        message: `There is nothing in ${fileName}. Download it again, or ask the sender for a new copy.`,
      }
    case 'truncated':
      return {
        icon: 'file-hidden',
        title: 'This file is incomplete',
        message: `The end of ${fileName} is missing. Download it again, or ask the sender for a new copy.`,
      }
    case 'tooLarge':
      return {
        icon: 'file-cancel-outline',
        title: `This file is larger than ${MAX_FILE_BYTES / BYTES_PER_MEGABYTE}\u00A0MB`,
        message: `Export ${fileName} again in smaller parts, such as one year at a time.`,
      }
    case 'tooManyEvents':
      return {
        icon: 'calendar-multiple',
        title: `This file has more than ${formatNumber(MAX_EVENT_COUNT)} events.`,
        message: `Export ${fileName} again with a shorter date range, or one calendar at a time.`,
      }
    case 'tooManyDates':
      return {
        icon: 'calendar-multiple',
        title: 'This file lists too many dates',
        message: `The repeating events in ${fileName} have too many extra or skipped dates. Export it again with a shorter date range.`,
      }
    case 'noEvents':
      return {
        icon: 'calendar-blank-outline',
        tone: 'warning',
        title: 'This file has no events.',
        message: `${fileName} is a calendar with nothing to import. Ask the sender to check the dates they exported.`,
      }
  }
}

interface FileErrorViewProps {
  errorCode: FileErrorCode
  fileName: string
  onBack: () => void
}

export const FileErrorView = ({ errorCode, fileName, onBack }: FileErrorViewProps) => {
  const chooseFile = useAppStore(state => state.chooseFile)

  return (
    <StatusView tone="error" {...describeFileError(errorCode, fileName)}>
      <Button label="Choose another file" onPress={chooseFile} />
      <Button label="Back" variant="secondary" onPress={onBack} />
    </StatusView>
  )
}
