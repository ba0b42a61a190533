import { act, configure, render, screen } from '@testing-library/react-native'
import { createFakeServices } from '@test/fakes/createFakeServices'
import { App } from '../../App'

configure({ asyncUtilTimeout: 20_000 })

/** Launches the whole app and returns its services. */
export const renderApp = async (serviceOverrides = {}) => {
  // Parsing, writing and FlashList's layout continue on real timers between user actions, so updates
  // outside `act` are expected. Testing Library sets this flag again for the duration of each `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  const services = createFakeServices(serviceOverrides)
  render(<App services={services} />)
  await act(async () => {})
  return services
}

export const restartApp = async services => {
  screen.unmount()
  await renderApp(services)
}
