import { Text, type TextProps, type TextStyle } from 'react-native'
import type { ColorName } from '@/theme/colors'
import {
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@/theme/typography'
import { useTheme } from '@/theme/useTheme'

interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  align?: TextStyle['textAlign']
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: AppTextProps) => {
  const { colors } = useTheme()
  const isTitle = TEXT_STYLES[variant].fontSize >= TEXT_STYLES.heading.fontSize

  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  )
}
