const MAX_ROW_COUNT = 100

const describeSnapshot = ({ start, end, timeZone, rrule, exDates, location }) =>
  [
    end ? `${start} – ${end}` : start,
    timeZone,
    rrule,
    exDates.length > 0 && `except ${exDates.join(', ')}`,
    location,
  ]
    .filter(Boolean)
    .join(' · ')

const CalendarContents = ({ title, events }) => (
  <div role="group" aria-label={title}>
    <h3>
      {title} ({events.length})
    </h3>
    <ul>
      {events.slice(0, MAX_ROW_COUNT).map(({ id, snapshot }) => (
        <li key={id}>
          <span>{snapshot.title}</span>
          <small>{describeSnapshot(snapshot)}</small>
        </li>
      ))}
    </ul>
    {events.length > MAX_ROW_COUNT && <small>and {events.length - MAX_ROW_COUNT} more</small>}
  </div>
)

export const CalendarSection = ({ calendar }) => {
  const events = calendar.listStoredEvents()

  return (
    <section>
      <h2>Calendars</h2>
      {calendar.listStoredCalendars().map(({ id, title }) => (
        <CalendarContents
          key={id}
          title={title}
          events={events.filter(event => event.calendarId === id)}
        />
      ))}
    </section>
  )
}
