import { act, fireEvent, screen } from '@testing-library/react-native'

/** Presses a button twice with no render in between. */
export const doublePressButton = async name => {
  const button = await screen.findByRole('button', { name, disabled: false })
  await act(async () => {
    fireEvent.press(button)
    fireEvent.press(button)
  })
}
