import { Pressable, StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import type { ChoiceProps } from '@/components/ChoiceProps'
import { Icon } from '@/components/Icon'
import { MIN_TARGET_SIZE, PRESSED_OPACITY, RADIUS, SPACE } from '@/theme/metrics'

/** Each option's `value` is a colour, and its `label` the accessible name. */
export const ColorPicker = ({ label, options, value, onChange }: ChoiceProps<string>) => (
  <Card role="radiogroup" aria-label={label} style={styles.card}>
    {options.map(({ value: color, label: colorName }) => {
      const isChecked = color === value
      return (
        <Pressable
          key={color}
          role="radio"
          aria-label={colorName}
          aria-checked={isChecked}
          onPress={() => onChange(color)}
          style={({ pressed }) => [styles.cell, pressed && styles.pressed]}>
          <View style={[styles.ring, isChecked && { borderColor: color }]}>
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {isChecked && <Icon name="check-bold" color="onPrimary" />}
            </View>
          </View>
        </Pressable>
      )
    })}
  </Card>
)

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md, paddingHorizontal: SPACE.xs },
  cell: { width: '25%', minHeight: MIN_TARGET_SIZE, alignItems: 'center' },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pressed: { opacity: PRESSED_OPACITY },
})
