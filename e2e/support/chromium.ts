import {existsSync} from 'node:fs'
import {delimiter, join} from 'node:path'

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name))
  )

const executablePath = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path))
if (!executablePath) {
  throw new Error('The browser tests need Chromium. Install it, or set CHROMIUM to its path.')
}

export const CHROMIUM = {executablePath}
