interface DialogAction {
  id: string
  label: string
  isDestructive?: boolean
}

export interface DialogRequest {
  title: string
  message: string
  cancelLabel: string
  /** At most two: an Android alert has three buttons. */
  actions: DialogAction[]
}

export type HapticType = 'selection' | 'success' | 'warning'

export interface SystemGateway {
  /** Resolves to the id of the chosen action, or to null when the dialog is cancelled. */
  showDialog: (request: DialogRequest) => Promise<string | null>
  openSettings: () => Promise<void>
  playHaptic: (type: HapticType) => void
}
