const { startPreviewServer } = require('./startPreviewServer')

const DEFAULT_PORT = 8090

startPreviewServer({ port: Number(process.env.PORT ?? DEFAULT_PORT), isWatching: true }).then(
  ({ url }) => console.log(`Calsift preview: ${url}`),
)
