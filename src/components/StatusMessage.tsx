import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/theme/metrics'
import { AppText } from './AppText'
import { StatusTile, type StatusTileProps } from './StatusTile'
import { useAnnouncement } from './useAnnouncement'

export interface StatusContent extends StatusTileProps {
  title: string
  message?: string
}

interface StatusMessageProps extends StatusContent {
  titleVariant?: 'heading' | 'title'
}

/** A centred icon, title and sentence, announced to screen readers. */
export const StatusMessage = ({
  icon,
  tone,
  title,
  message,
  titleVariant = 'heading',
}: StatusMessageProps) => {
  // The message of a loading state is a counter, which changes too often to announce.
  useAnnouncement(icon === 'spinner' || message === undefined ? title : `${title}\n${message}`)

  return (
    <View style={styles.container}>
      <StatusTile icon={icon} tone={tone} />
      <AppText
        role="heading"
        variant={titleVariant}
        align="center"
        numberOfLines={4}
        style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color="secondaryText" align="center">
          {message}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  title: { marginTop: SPACE.sm },
})
