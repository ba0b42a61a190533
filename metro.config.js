const fs = require('node:fs')
const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const LOGIC_DIRECTORIES = ['src/features', 'src/services/history/storage']

const listFilePaths = directory =>
  fs
    .readdirSync(path.join(__dirname, directory), { recursive: true })
    .map(filePath => path.join(directory, filePath))

// An inlined require is a module lookup at each use of an import, which is costly in a loop over
// 5,000 events. The store and the components keep inlining, so feature logic loads on first use.
// History storage loads at launch, when Home reads it.
const logicFilePaths = LOGIC_DIRECTORIES.flatMap(listFilePaths)
  .filter(filePath => filePath.endsWith('.ts') && !/components|hooks/.test(filePath))
  .map(filePath => path.join(__dirname, filePath))

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: {
        inlineRequires: {
          blockList: Object.fromEntries(logicFilePaths.map(filePath => [filePath, true])),
        },
      },
    }),
  },
})
