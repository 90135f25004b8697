const {createHash} = require('node:crypto')
const {readFileSync} = require('node:fs')
const path = require('node:path')

/** Where the JavaScript behind a Hermes bundle is kept. Named by the bytecode, so it is never stale. */
exports.sourceOf = (bytecodeFile) => {
  const hash = createHash('sha1').update(readFileSync(bytecodeFile)).digest('hex')
  return path.join(__dirname, '../../.expo/phones/sources', `${hash}.js`)
}
