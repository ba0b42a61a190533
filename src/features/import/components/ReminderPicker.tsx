import { useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { AppText } from '@/components/AppText'
import { GroupedRow } from '@/components/GroupedRow'
import { Icon } from '@/components/Icon'
import { LabelValueRow } from '@/components/LabelValueRow'
import { describeAlarm } from '@/features/formatting/alarmFormat'
import { MOTION_DURATION_MS, SPACE } from '@/theme/metrics'
import type { ReminderChoice } from '@/types/plan'

const REMINDER_CHOICES: ReminderChoice[] = ['file', 'none', 5, 15, 30, 60, 24 * 60]
const ENTERING_ANIMATION = FadeIn.duration(MOTION_DURATION_MS)

const describeReminder = (choice: ReminderChoice) => {
  if (choice === 'file') return 'As in the file'
  return choice === 'none' ? 'None' : describeAlarm(choice)
}

interface ReminderPickerProps {
  value: ReminderChoice
  onChange: (choice: ReminderChoice) => void
}

/** The last row of its card. It expands into one row per choice. */
export const ReminderPicker = ({ value, onChange }: ReminderPickerProps) => {
  const [isExpanded, setIsExpanded] = useState(false)

  const handleChoice = (choice: ReminderChoice) => {
    setIsExpanded(false)
    if (choice !== value) onChange(choice)
  }

  return (
    <>
      <LabelValueRow
        label="Reminder"
        value={describeReminder(value)}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        isLast={!isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Animated.View
          role="radiogroup"
          aria-label="Reminder for new events"
          entering={ENTERING_ANIMATION}>
          {REMINDER_CHOICES.map((choice, index) => (
            <GroupedRow
              key={choice}
              role="radio"
              aria-checked={choice === value}
              isLast={index === REMINDER_CHOICES.length - 1}
              onPress={() => handleChoice(choice)}>
              <AppText color={choice === value ? 'accent' : 'text'} style={styles.label}>
                {describeReminder(choice)}
              </AppText>
              {choice === value && <Icon name="check" color="accent" />}
            </GroupedRow>
          ))}
        </Animated.View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  label: { flex: 1, marginStart: SPACE.lg },
})
