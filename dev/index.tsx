import { createRoot } from 'react-dom/client'
import { App } from '../App'
import { DevelopmentPanel } from './panel/DevelopmentPanel'
import { createPreviewServices } from './phone/createPreviewServices'
import { SystemDialog } from './phone/SystemDialog'
import { SAMPLE_FILES } from './samples/sampleFiles'

const services = createPreviewServices()
const appRoot = createRoot(document.getElementById('app'))
let launchCount = 0

/** Mounts a new app on the same calendars and history. */
const launchApp = () => {
  launchCount += 1
  appRoot.render(
    <>
      <App key={launchCount} services={services} />
      <SystemDialog system={services.system} />
    </>,
  )
}

const shareSample = label => {
  const { fileName, createText } = SAMPLE_FILES.find(sample => sample.label === label)
  services.files.shareFile(fileName, createText())
}

// The end-to-end tests and the screenshot tool control the preview through this object.
window.preview = { services, launchApp, shareSample }

launchApp()

// The panel is on the page that frames the phone. /phone on its own has none.
const panelElement = window.parent.document.getElementById('panel')
if (panelElement) createRoot(panelElement).render(<DevelopmentPanel {...window.preview} />)
