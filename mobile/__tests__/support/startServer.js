const path = require('node:path')
const {require: requireTypeScript} = require('tsx/cjs/api')

// The screens talk to the real API. Test files share it, so each registers users of its own and
// none touches the stand-in's switches.
module.exports = async () => {
  const {startDemo} = requireTypeScript('../../../e2e/support/demo.ts', __filename)
  const cli = path.join(__dirname, '../../../api/src/cli.ts')
  // Servers that tests start must not inherit the app's tsconfig, which narrows zod.
  process.env.TSX_TSCONFIG_PATH = path.join(__dirname, '../../../api/tsconfig.json')
  globalThis.demoServer = await startDemo(['--import', 'tsx', cli])
  process.env.DEMO_URL = globalThis.demoServer.url
}
