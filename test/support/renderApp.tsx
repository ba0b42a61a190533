import { act, configure, render, screen } from '@testing-library/react-native'
import { createFakeServices } from '@test/fakes/createFakeServices'
import { App } from '../../App'

configure({ asyncUtilTimeout: 20_000 })

/** Launches the whole app and returns its services. */
export const renderApp = async (serviceOverrides = {}) => {
  const services = createFakeServices(serviceOverrides)
  render(<App services={services} />)
  await act(async () => {})
  return services
}

export const restartApp = async services => {
  screen.unmount()
  await renderApp(services)
}
