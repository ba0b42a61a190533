import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { SPACE, TEXT_MARGIN } from '@/theme/metrics'

export const PrivacyNote = () => (
  <View style={styles.note}>
    <Icon name="lock-outline" size={14} />
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      Everything stays on this phone
    </AppText>
  </View>
)

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    marginTop: 'auto',
    paddingTop: SPACE.sm,
    paddingHorizontal: TEXT_MARGIN,
  },
  text: { flexShrink: 1 },
})
