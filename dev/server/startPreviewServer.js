const { once } = require('node:events')
const fs = require('node:fs')
const http = require('node:http')
const path = require('node:path')
const { createConnectMiddleware, loadConfig } = require('metro')

const HOST = '127.0.0.1'
const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')
const CONTENT_TYPES = { '.css': 'text/css', '.html': 'text/html', '.ttf': 'font/ttf' }

const STATIC_FILES = new Map([
  ['/', 'dev/public/index.html'],
  ['/index.css', 'dev/public/index.css'],
  ['/phone', 'dev/public/phone.html'],
  ['/phone.css', 'dev/public/phone.css'],
  ...['Regular', 'Medium', 'SemiBold', 'Bold'].map(weight => [
    `/fonts/Inter-${weight}.ttf`,
    `assets/fonts/Inter-${weight}.ttf`,
  ]),
  [
    '/fonts/MaterialDesignIcons.ttf',
    'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  ],
])

const sendFile = (response, filePath) => {
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)])
  fs.createReadStream(path.join(PROJECT_DIRECTORY, filePath)).pipe(response)
}

/** Serves the browser preview on loopback. Port 0 selects a free port. */
const startPreviewServer = async ({ port, isWatching }) => {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js') })
  const reporter = isWatching ? config.reporter : { update: () => {} }
  const metro = await createConnectMiddleware({ ...config, reporter }, { watch: isWatching })
  const server = http.createServer((request, response) => {
    // Metro sends only Last-Modified, so a reload would reuse the bundle by heuristic caching.
    response.setHeader('Cache-Control', 'no-cache')
    const filePath = STATIC_FILES.get(request.url.split('?')[0])
    if (filePath) sendFile(response, filePath)
    else metro.middleware(request, response, () => response.writeHead(404).end())
  })
  await once(server.listen(port, HOST), 'listening')

  return {
    url: `http://${HOST}:${server.address().port}`,
    stopServer: async () => {
      server.closeAllConnections()
      server.close()
      await metro.end()
    },
  }
}

module.exports = { startPreviewServer }
