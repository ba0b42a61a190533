const fs = require('node:fs')
const path = require('node:path')

const ROOT_DIRECTORY = path.resolve(__dirname, '../..')

const resolvePath = relativePath => path.resolve(ROOT_DIRECTORY, relativePath)

const readText = relativePath => fs.readFileSync(resolvePath(relativePath), 'utf8')

const readJson = relativePath => JSON.parse(readText(relativePath))

const hasFile = relativePath => fs.existsSync(resolvePath(relativePath))

/** Returns the files at any depth under `directory`, as paths from the project root. */
const listFiles = (directory, suffix = '') =>
  fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .map(name => path.join(directory, name))
    .filter(filePath => filePath.endsWith(suffix) && fs.statSync(resolvePath(filePath)).isFile())

module.exports = { ROOT_DIRECTORY, hasFile, listFiles, readJson, readText, resolvePath }
