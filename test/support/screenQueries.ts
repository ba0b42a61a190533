import { screen, within } from '@testing-library/react-native'

// FlashList recycles its cells, so their order in the tree is not their order on screen.
const getListIndex = element => element.props.index ?? getListIndex(element.parent)

/** Returns the titles of the rendered Preview rows. Under Jest, FlashList renders about ten. */
export const listRowTitles = (state = {}) =>
  screen
    .queryAllByRole('checkbox', state)
    .sort((left, right) => getListIndex(left) - getListIndex(right))
    .map(checkbox => checkbox.props.accessibilityLabel)

/** Returns the button that opens the Preview row `title`. */
export const getEventRow = title => {
  const row = screen
    .getAllByRole('button')
    .find(button => button.props.accessibilityLabel?.startsWith(`${title},`))
  if (!row) throw new Error(`No rendered row has the title "${title}"`)
  return row
}

export const getRowQueries = title => within(getEventRow(title))

export const listStoredTitles = ({ calendar }) => calendar.getContents().map(event => event.title)
