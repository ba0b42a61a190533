import { LabelValueRow } from '@/components/LabelValueRow'
import { SwitchRow } from '@/components/SwitchRow'
import { formatCount } from '@/features/formatting/countFormat'
import { useAppStore } from '@/store/StoreProvider'
import type { ImportPlan } from '@/types/plan'
import { ReminderPicker } from './ReminderPicker'

interface PlanSettingsProps {
  plan: ImportPlan
  onChangeCalendar: () => void
}

export const PlanSettings = ({ plan, onChangeCalendar }: PlanSettingsProps) => {
  const options = useAppStore(state => state.importOptions)
  const setImportOptions = useAppStore(state => state.setImportOptions)
  const { calendar, copyableDuplicateCount } = plan
  const hasNewEvents = plan.counts.created > 0

  return (
    <>
      <LabelValueRow
        isFirst
        label="Calendar"
        value={calendar.title}
        valueDotColor={calendar.color}
        icon="chevron-right"
        onPress={onChangeCalendar}
      />
      <LabelValueRow isLast={!hasNewEvents} label="File" value={plan.fileName} />
      {hasNewEvents && (
        <ReminderPicker
          value={options.reminder}
          onChange={reminder => setImportOptions({ reminder })}
        />
      )}
      {copyableDuplicateCount > 0 && (
        <SwitchRow
          label={`Add to ${calendar.title} too`}
          detail={`${formatCount(copyableDuplicateCount, 'duplicate is', 'duplicates are')} in another calendar.`}
          value={options.copyDuplicates}
          onChange={copyDuplicates => setImportOptions({ copyDuplicates })}
        />
      )}
    </>
  )
}
