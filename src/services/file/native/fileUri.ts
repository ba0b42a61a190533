const FILE_URI_PREFIX = 'file://'

export const isFileUri = (uri: string): boolean => uri.startsWith(FILE_URI_PREFIX)

/** react-native-fs strips the scheme from a file URI but does not percent-decode the rest. */
export const getFilePath = (fileUri: string): string =>
  decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length))

/** Returns NFC: an iOS file URL has decomposed accents, while a directory listing may not. */
export const getFileName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1).normalize('NFC')
