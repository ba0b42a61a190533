import { StyleSheet, TextInput } from 'react-native'
import { AppText } from '@/components/AppText'
import { ColorDot } from '@/components/ColorDot'
import { GroupedRow } from '@/components/GroupedRow'
import { useAnnouncement } from '@/components/useAnnouncement'
import { SPACE, TEXT_MARGIN } from '@/theme/metrics'
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography'
import { useTheme } from '@/theme/useTheme'

interface CalendarNameFieldProps {
  name: string
  color: string
  error: string | null
  onChange: (name: string) => void
}

export const CalendarNameField = ({ name, color, error, onChange }: CalendarNameFieldProps) => {
  const { colors } = useTheme()
  useAnnouncement(error)

  return (
    <>
      <GroupedRow isFirst isLast style={styles.row}>
        <ColorDot color={color} />
        <TextInput
          aria-label="Name"
          value={name}
          placeholder="Calendar name"
          placeholderTextColor={colors.secondaryText}
          clearButtonMode="while-editing"
          enterKeyHint="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onChangeText={onChange}
          style={[styles.input, { color: colors.text }]}
        />
      </GroupedRow>
      {error !== null && (
        <AppText variant="caption" color="error" style={styles.error}>
          {error}
        </AppText>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
  // No lineHeight: it moves the text of an iOS TextInput off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  error: { marginHorizontal: TEXT_MARGIN, marginTop: -SPACE.xs, marginBottom: SPACE.md },
})
