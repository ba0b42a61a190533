import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static'
import type { ColorName } from '@/theme/colors'
import { MAX_FONT_SCALE } from '@/theme/typography'
import { useTheme } from '@/theme/useTheme'

export type IconName = MaterialDesignIconsIconName

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
  /** Grows with the system's text size, for an icon within a line of text. */
  isInline?: boolean
}

/** Hidden from screen readers: the adjacent text or the enclosing control supplies the name. */
export const Icon = ({ name, size = 20, color = 'secondaryText', isInline = false }: IconProps) => {
  const { colors } = useTheme()
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  )
}
