import {createReadStream} from 'node:fs'
import {buffer} from 'node:stream/consumers'

import type {Author} from '@roadside/core/content/changes'

import {MAX_FILE_BYTES, TOO_LARGE} from '../files/limits'
import {describeRefusal, RefusedFile} from '../files/refusals'
import {OperatorError} from '../operatorError'

const MAX_LISTED_IDS = 20

export const COMMAND_LINE: Author = {
  kind: 'import',
  name: process.env.SUDO_USER ?? process.env.USER ?? null,
}

/** Reads no further than it takes to know that the file is too large. */
async function readBounded(path: string): Promise<Buffer> {
  const bytes = await buffer(createReadStream(path, {end: MAX_FILE_BYTES})).catch(
    (error: Error) => {
      throw new OperatorError(`Cannot read ${path}: ${error.message}`)
    }
  )
  if (bytes.length > MAX_FILE_BYTES) throw new RefusedFile([{cause: TOO_LARGE}])
  return bytes
}

function showProgress(text: string): void {
  if (!process.stderr.isTTY) return
  process.stderr.clearLine(0)
  process.stderr.write(`${text}\r`)
}

function asOperatorError({refusals, count}: RefusedFile, path: string): OperatorError {
  const lines = refusals.map((refusal) => describeRefusal(refusal, 'en'))
  if (count > lines.length) lines.push(`and ${count - lines.length} more`)
  return new OperatorError([`Nothing was imported from ${path}:`, ...lines].join('\n  '))
}

/** Gives a file's bytes to an import, shows its progress on a terminal, and explains a refusal. */
export async function withFile<Result>(
  path: string,
  use: (bytes: Buffer, onProgress: (row: number) => void) => Promise<Result>
): Promise<Result> {
  try {
    showProgress(`Reading ${path}`)
    return await use(await readBounded(path), (row) => showProgress(`Row ${row}`))
  } catch (error) {
    throw error instanceof RefusedFile ? asOperatorError(error, path) : error
  } finally {
    showProgress('')
  }
}

/** A line of a report, or none for an empty list. */
export function listIds(label: string, ids: string[]): string[] {
  const more = ids.length > MAX_LISTED_IDS ? ` and ${ids.length - MAX_LISTED_IDS} more` : ''
  return ids.length > 0 ? [`  ${label}: ${ids.slice(0, MAX_LISTED_IDS).join(', ')}${more}`] : []
}
