import { convertHtmlToText } from './convertHtmlToText'

it.each([
  'Join <https://example.com/a?b=1&copy=2>',
  'Team coach <coach@example.com>',
  'a < b and c > d',
  'if x <a and b> y',
  'Tom &amp; Jerry\n\n\n  indented',
])('leaves the plain text %j unchanged', text => {
  expect(convertHtmlToText(text)).toBe(text)
})

it.each([
  ['inline tags and entities', '<B>Fish</B> &amp;&nbsp;chips', 'Fish & chips'],
  ['line breaks', 'One<br>Two<br />Three\nFour', 'One\nTwo\nThree\nFour'],
  ['paragraphs', '<p>One</p><p>Two</p>', 'One\n\nTwo'],
  ['a list', 'Bring:<ul><li>Boots<li><p>Water</p></ul>', 'Bring:\n• Boots\n• Water'],
  [
    'a table',
    '<table><tr><td>Seat</td><td>4</td></tr><tr><td>Row</td></tr></table>',
    'Seat 4\nRow',
  ],
  [
    'a link',
    '<a href="https://a.example/?x=1&amp;y=2&copy=3">Map</a>',
    'Map (https://a.example/?x=1&y=2&copy=3)',
  ],
  [
    'a link that shows its target',
    '<a href="https://a.example/">https://a.example</a>',
    'https://a.example',
  ],
  [
    'a link that shows another target',
    '<a href="https://a.example">https://a.example.com</a>',
    'https://a.example.com (https://a.example)',
  ],
  [
    'angle brackets between tags',
    '<b>Join</b> <https://a.example> if a < b',
    'Join <https://a.example> if a < b',
  ],
  [
    'a document',
    '<html><head><style>p {}</style></head><!-- a > b --><body>One\n two<o:p></o:p></body></html>',
    'One two',
  ],
])('converts %s', (_, html, expected) => {
  expect(convertHtmlToText(html)).toBe(expected)
})
