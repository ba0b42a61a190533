import { useSyncExternalStore } from 'react'

const showModalDialog = element => element?.showModal()

/** Stand-in for the platform's alert. */
export const SystemDialog = ({ system }) => {
  const { dialog } = useSyncExternalStore(system.subscribeToState, system.getState)
  if (!dialog) return null

  return (
    <dialog ref={showModalDialog} onCancel={() => system.answerDialog(dialog.cancelLabel)}>
      <h2>{dialog.title}</h2>
      <p>{dialog.message}</p>
      {[...dialog.actions, { label: dialog.cancelLabel }].map(({ label, isDestructive }) => (
        <button
          key={label}
          className={isDestructive ? 'destructive' : undefined}
          onClick={() => system.answerDialog(label)}>
          {label}
        </button>
      ))}
    </dialog>
  )
}
