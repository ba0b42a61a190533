import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type RouteParams = {
  Home: undefined
  Parsing: undefined
  Preview: undefined
  EventDetail: { eventId: string }
  CalendarChoice: undefined
  NewCalendar: undefined
  Summary: undefined
  Progress: undefined
  Result: undefined
  History: undefined
  HistoryDetail: { recordId: string }
}

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>
