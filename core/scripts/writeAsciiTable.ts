// Rebuilds src/help/ascii.json from any-ascii (ISC licence). The whole library is 550 KB, and Help
// loads with the first screen, so only Europe's letters and punctuation are taken.
import anyAscii from 'any-ascii'
import {writeFile} from 'node:fs/promises'

const RANGES = [
  [0xa1, 0x24f], // Latin
  [0x2b9, 0x2dd], // Primes and free-standing accents
  [0x386, 0x3ce], // Greek
  [0x400, 0x4ff], // Cyrillic
  [0x2010, 0x2044], // Punctuation
  [0x20a0, 0x20bf], // Currencies
  [0x2190, 0x2194], // Arrows
  [0x2212, 0x2215], // Minus and division
  [0x2248, 0x2248], // "About"
] as const

const table = RANGES.map(([first, last]) => ({
  first,
  spellings: Array.from({length: last - first + 1}, (_, offset) =>
    anyAscii(String.fromCodePoint(first + offset))
  ).join('\t'),
}))
await writeFile('src/help/ascii.json', `${JSON.stringify(table, null, 2)}\n`)
