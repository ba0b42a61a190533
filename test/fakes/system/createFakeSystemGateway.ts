import { createStore } from 'zustand/vanilla'

/** In-memory SystemGateway. A dialog stays open until `answerDialog` names one of its buttons. */
export const createFakeSystemGateway = () => {
  const store = createStore(() => ({ dialog: null, settingsOpenCount: 0, haptics: [] }))
  let resolveDialog = null

  return {
    showDialog: dialog =>
      new Promise(resolve => {
        resolveDialog = resolve
        store.setState({ dialog })
      }),
    openSettings: async () =>
      store.setState(state => ({ settingsOpenCount: state.settingsOpenCount + 1 })),
    playHaptic: type => store.setState(state => ({ haptics: [...state.haptics, type] })),

    /** Returns `{ dialog, settingsOpenCount, haptics }`. */
    getState: store.getState,
    subscribeToState: store.subscribe,
    answerDialog: label => {
      const { dialog } = store.getState()
      const action = dialog?.actions.find(candidate => candidate.label === label)
      if (!action && label !== dialog?.cancelLabel) {
        throw new Error(`label "${label}" is not a button of dialog ${JSON.stringify(dialog)}`)
      }
      store.setState({ dialog: null })
      resolveDialog(action?.id ?? null)
    },
  }
}
