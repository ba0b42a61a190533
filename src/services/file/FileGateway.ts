/** A picked or received file that has not been read yet. */
export interface IncomingFile {
  name: string
  uri: string
  /** Null when the sender does not state it. */
  byteCount: number | null
}

export interface FileGateway {
  /** Resolves to null when the user closes the picker. */
  pickFile: () => Promise<IncomingFile | null>
  /** Reports each file from another app once, including the one that launched the app. */
  subscribeToFiles: (listener: (file: IncomingFile) => void) => () => void
  /**
   * Reads the file and deletes its temporary copies. Rejects with a `FileError`: `tooLarge`, before
   * any content is loaded, or `unreadable`.
   */
  readFile: (file: IncomingFile) => Promise<Uint8Array>
  /** Deletes the temporary copies of a file that will not be read. Never rejects. */
  discardFile: (file: IncomingFile) => Promise<void>
}
