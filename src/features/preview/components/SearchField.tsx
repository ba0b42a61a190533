import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { MIN_TARGET_SIZE, RADIUS } from '@/theme/metrics'
import { FONTS, MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography'
import { useTheme } from '@/theme/useTheme'

const MAX_QUERY_LENGTH = 200
const MIN_FIELD_WIDTH = 150

interface SearchFieldProps {
  value: string
  onChange: (value: string) => void
}

export const SearchField = ({ value, onChange }: SearchFieldProps) => {
  const { colors } = useTheme()
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale
  return (
    <View style={[styles.field, { flexBasis, backgroundColor: colors.controlFill }]}>
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
      <TextInput
        role="searchbox"
        aria-label="Search"
        placeholder="Search"
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChange}
        style={[styles.input, value !== '' && styles.clearableInput, { color: colors.text }]}
      />
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondaryText"
            size={18}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', borderRadius: RADIUS.control },
  icon: { position: 'absolute', start: 10 },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 0,
    paddingStart: 36,
    borderRadius: RADIUS.control,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  clearableInput: { paddingEnd: MIN_TARGET_SIZE },
  clearButton: { position: 'absolute', end: 0 },
})
