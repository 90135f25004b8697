// Checks the settings, then writes the native projects that Gradle and Xcode build for the stores.
import {loadProjectEnv} from '@expo/env'
import {execSync} from 'node:child_process'
import {appendFileSync, existsSync} from 'node:fs'

import {readReleaseSettings, SETTING_NAMES} from '@/config/buildSettings'

Object.assign(process.env, {NODE_ENV: 'production', EXPO_NO_TELEMETRY: '1'})
loadProjectEnv('.')

try {
  const {demo, bundleIds, buildNumber, apiUrl} = readReleaseSettings(process.env)
  const ids = [...new Set(Object.values(bundleIds))].join(' and ')
  console.log(`Preparing ${demo ? 'demo ' : ''}build ${buildNumber} of ${ids}, for ${apiUrl}`)
} catch (error) {
  console.error((error as Error).message)
  process.exit(1)
}

execSync(['expo prebuild --clean', ...process.argv.slice(2)].join(' '), {stdio: 'inherit'})

// Xcode does not inherit this shell's environment.
const quoted = (text = ''): string => `'${text.replaceAll("'", String.raw`'\''`)}'`
const lines = SETTING_NAMES.map((name) => `export ${name}=${quoted(process.env[name])}\n`)
if (existsSync('ios')) appendFileSync('ios/.xcode.env.local', `\n${lines.join('')}`)
