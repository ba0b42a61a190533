import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon, type IconName } from '@/components/Icon'
import { isSeries } from '@/features/recurrence/isSeries'
import { SPACE } from '@/theme/metrics'
import type { ParsedEvent } from '@/types/event'
import type { RowDescription } from '../describeRow'

interface CaptionLineProps {
  icon: IconName
  text: string
  numberOfLines?: number
}

const CaptionLine = ({ icon, text, numberOfLines }: CaptionLineProps) => (
  <View style={[styles.line, styles.captionLine]}>
    <Icon isInline name={icon} size={13} />
    <AppText
      variant="caption"
      color="secondaryText"
      numberOfLines={numberOfLines}
      style={styles.lineText}>
      {text}
    </AppText>
  </View>
)

interface EventRowTextProps {
  event: ParsedEvent
  text: RowDescription
}

export const EventRowText = ({ event, text }: EventRowTextProps) => {
  const isDeselected = event.status === 'confirmed' && !event.selected
  const hasStrikethrough =
    event.status === 'cancelled' || (event.status === 'missing' && event.selected)
  const isMoved = text.previousTime !== null

  return (
    <>
      <AppText
        variant="bodyStrong"
        color={isDeselected || hasStrikethrough ? 'secondaryText' : 'text'}
        numberOfLines={2}
        style={hasStrikethrough && styles.strikethrough}>
        {text.title}
      </AppText>
      {isMoved && (
        <AppText variant="detail" color="secondaryText" style={styles.strikethrough}>
          {text.previousTime}
        </AppText>
      )}
      <View style={styles.line}>
        <AppText
          variant={isMoved ? 'detailMedium' : 'detail'}
          color={isMoved ? 'changed' : 'secondaryText'}
          style={styles.lineText}>
          {text.time}
        </AppText>
        {isSeries(event) && <Icon isInline name="repeat" size={15} color="accent" />}
      </View>
      {text.location !== null && (
        <CaptionLine icon="map-marker-outline" text={text.location} numberOfLines={1} />
      )}
      {text.reason !== null && <CaptionLine icon="information-outline" text={text.reason} />}
    </>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  captionLine: { alignItems: 'baseline' },
  lineText: { flexShrink: 1 },
  strikethrough: { textDecorationLine: 'line-through' },
})
