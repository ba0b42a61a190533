export const DeviceSection = ({ services: { calendar, history }, onRestart }) => {
  const handlePermissionChange = ({ target }) => {
    calendar.setPermission(target.value)
    // AppState reports this event as a return to the foreground, as after a visit to Settings.
    document.dispatchEvent(new Event('visibilitychange'))
  }

  const handleFailureTextChange = ({ target }) => {
    const text = target.value.toLowerCase()
    calendar.failWrites(({ title }) => text !== '' && title.toLowerCase().includes(text))
  }

  const handleStorageFailureChange = ({ target }) => {
    history.setReadFailure(target.checked)
    history.setWriteFailure(target.checked)
  }

  return (
    <section>
      <h2>Device</h2>
      <label>
        Calendar permission
        <select value={calendar.getPermission()} onChange={handlePermissionChange}>
          <option value="undetermined">Grant when asked</option>
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <label>
        Fail titles containing
        <input onChange={handleFailureTextChange} />
      </label>
      <label>
        Write delay (ms)
        <input
          type="number"
          min={0}
          defaultValue={0}
          onChange={({ target }) => calendar.setWriteDelay(Number(target.value))}
        />
      </label>
      <label>
        Fail history storage
        <input type="checkbox" onChange={handleStorageFailureChange} />
      </label>
      <button onClick={onRestart}>Restart app</button>
    </section>
  )
}
