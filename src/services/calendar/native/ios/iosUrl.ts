// Runs of characters that RFC 3986 does not allow, and `%` without two hexadecimal digits.
const INVALID_CHARACTERS = /[^\w\-.~:/?#[\]@!$&'()*+,;=%]+|%(?![\da-f]{2})/gi
const URL_PARTS = /^([^/?#]*\/\/[^/?#]*)?([^#]*#?)(.*)$/

/**
 * Percent-encodes only what `NSURL` refuses, so existing escapes stay. Brackets are valid only in
 * the host, and `#` only once.
 */
export const encodeIosUrl = (url: string): string => {
  const encodedUrl = url.replace(INVALID_CHARACTERS, encodeURIComponent)
  const [, origin = '', pathAndQuery = '', fragment = ''] = URL_PARTS.exec(encodedUrl) ?? []
  return (
    origin +
    pathAndQuery.replace(/[[\]]/g, encodeURIComponent) +
    fragment.replace(/[[\]#]/g, encodeURIComponent)
  )
}
