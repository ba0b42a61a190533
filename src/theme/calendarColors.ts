/** The colours offered for a new device calendar. The first is the default. */
export const CALENDAR_COLORS = [
  { label: 'Blue', value: '#1E88E5' },
  { label: 'Teal', value: '#009E96' },
  { label: 'Green', value: '#2EA44F' },
  { label: 'Orange', value: '#E8710A' },
  { label: 'Red', value: '#E53935' },
  { label: 'Pink', value: '#E5489B' },
  { label: 'Purple', value: '#9B51E0' },
  { label: 'Brown', value: '#9A7B56' },
] as const
