import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static'
import type { ColorName } from '@/theme/colors'
import { useTheme } from '@/theme/useTheme'

export type IconName = MaterialDesignIconsIconName

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Hidden from screen readers: the adjacent text or the enclosing control supplies the name. */
export const Icon = ({ name, size = 20, color = 'secondaryText' }: IconProps) => {
  const { colors } = useTheme()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />
}
