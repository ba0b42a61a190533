/** Shortens text from a file, because text layout and screen readers process the whole value. */
export const truncateText = (text: string, maxLength = 1000): string =>
  text.length > maxLength ? `${text.slice(0, maxLength)}…` : text
