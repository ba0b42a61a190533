import { useState } from 'react'
import { StyleSheet } from 'react-native'
import ParsedText from 'react-native-parsed-text'
import { AppText } from '@/components/AppText'
import { GroupedRow } from '@/components/GroupedRow'
import { SectionHeader } from '@/components/SectionHeader'
import { FONTS, MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography'
import { useTheme } from '@/theme/useTheme'
import { truncateText } from '../truncateText'

const INITIAL_TEXT_LENGTH = 1500
const PAGE_TEXT_LENGTH = 20_000
// The library's own `url` pattern has nested quantifiers, which are slow on crafted text.
const LINK_PATTERN = /(?:https?:\/\/|www\.)[^\s<>"\u2000-\uffff]+/i

interface NotesGroupProps {
  notes: string
}

/** Links are set apart and can be copied. They have no press handler, so nothing opens them. */
export const NotesGroup = ({ notes }: NotesGroupProps) => {
  const { colors } = useTheme()
  const [lengthLimit, setLengthLimit] = useState(INITIAL_TEXT_LENGTH)
  const isTruncated = notes.length > lengthLimit

  return (
    <>
      <SectionHeader title="Notes" />
      <GroupedRow isFirst isLast={!isTruncated} style={styles.row}>
        <ParsedText
          selectable
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          parse={[{ pattern: LINK_PATTERN, style: styles.link }]}
          style={[styles.notes, { color: colors.text }]}>
          {truncateText(notes, lengthLimit)}
        </ParsedText>
      </GroupedRow>
      {isTruncated && (
        <GroupedRow isLast onPress={() => setLengthLimit(lengthLimit + PAGE_TEXT_LENGTH)}>
          <AppText color="accent">Read more</AppText>
        </GroupedRow>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center' },
  notes: { ...TEXT_STYLES.detail, lineHeight: 22 },
  link: { fontFamily: FONTS.semiBold },
})
