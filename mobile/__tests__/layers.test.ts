import {spawnSync} from 'node:child_process'
import path from 'node:path'

const ROOT = path.join(__dirname, '../..')

const REFUSED = [
  "import '@/components/ui/Button'",
  "import '../../forms/SubmitButton'",
  "export * from '@/app/App'",
  "require('../../app/App')",
  "void import('@/app/App')",
  "import 'expo-camera'",
  "import 'react-native-maps'",
  "import '@react-native-community/netinfo'",
]
const ALLOWED = [
  "import '../useNow'",
  "import '@/stores/help/draft'",
  "import '../../lib/device/id'",
  "import 'react-native'",
  "import 'react-native-svg'",
]

test('lint fails a hook that imports upward or reaches a native module', () => {
  const lines = [...REFUSED, ...ALLOWED]
  const eslint = ['node_modules/eslint/bin/eslint.js', '--format', 'json', '--stdin']
  const {stdout} = spawnSync(
    process.execPath,
    [...eslint, '--stdin-filename', 'mobile/hooks/help/useExample.ts'],
    {cwd: ROOT, input: lines.join('\n'), encoding: 'utf8'}
  )
  const errors = JSON.parse(stdout)[0].messages.filter(({severity}) => severity === 2)
  expect(errors.map(({line}) => lines[line - 1])).toEqual(REFUSED)
})
