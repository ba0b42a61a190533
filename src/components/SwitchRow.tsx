import { StyleSheet, Switch, View } from 'react-native'
import { AppText } from './AppText'
import { GroupedRow } from './GroupedRow'

interface SwitchRowProps {
  label: string
  detail?: string
  value: boolean
  onChange: (value: boolean) => void
}

/** A card with one switch. The whole row is the control, because a switch is under 44 points high. */
export const SwitchRow = ({ label, detail, value, onChange }: SwitchRowProps) => (
  <GroupedRow isFirst isLast role="switch" aria-checked={value} onPress={() => onChange(!value)}>
    <View style={styles.text}>
      <AppText>{label}</AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      )}
    </View>
    <View aria-hidden style={styles.indicator}>
      <Switch value={value} />
    </View>
  </GroupedRow>
)

const styles = StyleSheet.create({
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
})
