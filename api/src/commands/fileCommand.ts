import {createReadStream} from 'node:fs'

import type {Author} from '@roadside/core/content/changes'

import {TOO_LARGE} from '../files/limits'
import {describeRefusal, RefusedFile} from '../files/refusals'
import {withWholeFile} from '../files/wholeFile'
import {OperatorError} from '../operatorError'

const MAX_LISTED_IDS = 20

export const COMMAND_LINE: Author = {
  kind: 'import',
  name: process.env.SUDO_USER ?? process.env.USER ?? null,
}

const tooLarge = (): Error => new RefusedFile([{cause: TOO_LARGE}])

async function* chunksOf(path: string): AsyncGenerator<Uint8Array> {
  try {
    yield* createReadStream(path)
  } catch (error) {
    throw new OperatorError(`Cannot read ${path}: ${(error as Error).message}`)
  }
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
  use: (bytes: Uint8Array, onProgress: (row: number) => void) => Promise<Result>
): Promise<Result> {
  try {
    showProgress(`Reading ${path}`)
    return await withWholeFile(chunksOf(path), tooLarge, (bytes) =>
      use(bytes, (row) => showProgress(`Row ${row}`))
    )
  } catch (error) {
    throw error instanceof RefusedFile ? asOperatorError(error, path) : error
  } finally {
    showProgress('')
  }
}

/** A line of a report, or none for an empty list. */
export function listIds(label: string, ids: string[], count = ids.length): string[] {
  const more = count > MAX_LISTED_IDS ? ` and ${count - MAX_LISTED_IDS} more` : ''
  return ids.length > 0 ? [`  ${label}: ${ids.slice(0, MAX_LISTED_IDS).join(', ')}${more}`] : []
}
