/** A meaning with two colours: `colors[tone]` for text and icons, on its `Tint` colour. */
export type Tone = 'accent' | 'success' | 'changed' | 'warning' | 'error' | 'neutral'

export const LIGHT_COLORS = {
  background: '#F2F2F6',
  surface: '#FFFFFF',
  text: '#1C1C1E',
  secondaryText: '#636366',
  separator: '#E5E5EA',
  controlFill: '#E4E4E9',
  selectedControl: '#FFFFFF',
  /** Chevrons and illustrations. Its contrast is too low for text. */
  decoration: '#B8B8BE',
  /** The checkbox of a row that is selected but will be skipped. */
  inactiveFill: '#8E8E93',
  primaryButton: '#0070EB',
  onPrimary: '#FFFFFF',
  accent: '#0068D9',
  accentTint: '#E3F0FF',
  success: '#1B7A37',
  successTint: '#E1F5E6',
  changed: '#6B3FD4',
  changedTint: '#EFE9FF',
  warning: '#9A5200',
  warningTint: '#FFF0D9',
  error: '#C9261C',
  errorTint: '#FFEBEE',
  neutral: '#636366',
  neutralTint: '#F2F2F6',
}

export type ColorName = keyof typeof LIGHT_COLORS
export type ThemeColors = Record<ColorName, string>

export const DARK_COLORS: ThemeColors = {
  background: '#000000',
  surface: '#1C1C1E',
  text: '#F5F5F7',
  secondaryText: '#A1A1A6',
  separator: '#38383A',
  controlFill: '#2C2C2E',
  selectedControl: '#545458',
  decoration: '#636366',
  inactiveFill: '#8E8E93',
  primaryButton: '#0070EB',
  onPrimary: '#FFFFFF',
  accent: '#4DA3FF',
  accentTint: '#10294A',
  success: '#4CD471',
  successTint: '#12301B',
  changed: '#B9A0FF',
  changedTint: '#281D4A',
  warning: '#FFB340',
  warningTint: '#3A2708',
  error: '#FF6B62',
  errorTint: '#3D1512',
  neutral: '#A1A1A6',
  neutralTint: '#2C2C2E',
}
