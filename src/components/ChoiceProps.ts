export interface ChoiceOption<Value> {
  value: Value
  label: string
}

/** Props of a control that selects exactly one of its options. */
export interface ChoiceProps<Value> {
  /** Accessible name of the group. */
  label: string
  options: readonly ChoiceOption<Value>[]
  value: Value
  onChange: (value: Value) => void
}
