// Rebuilds assets/fonts and assets/images. Run `pnpm -C mobile assets` after editing icons.txt.
import {Resvg} from '@resvg/resvg-js'
import {readFile, writeFile} from 'node:fs/promises'
import {createRequire} from 'node:module'

const require = createRequire(import.meta.url)
const subsetFont: (
  font: Buffer,
  text: string,
  options: object
) => Promise<Buffer> = require('subset-font')

async function writeSubset(name: string, source: string, characters: string): Promise<void> {
  const font = await readFile(require.resolve(source))
  // Without substitutions: ligatures would redraw a driver's "->" or "!=" in the SMS preview.
  const subset = await subsetFont(font, characters, {noLayoutClosure: true, noHinting: true})
  await writeFile(`assets/fonts/${name}.ttf`, subset)
}

const range = (from: number, to: number): string =>
  String.fromCodePoint(...Array.from({length: to - from + 1}, (_, offset) => from + offset))

// Latin-1, Serbian Latin, Cyrillic and punctuation. The system's font draws anything else.
const LETTERS = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}ČčĆćĐđŠšŽž${range(0x400, 0x45f)}–—‘’‚“”„•…€−→≈`
const INTER = '@expo-google-fonts/inter'
await writeSubset('Inter-Regular', `${INTER}/400Regular/Inter_400Regular.ttf`, LETTERS)
await writeSubset('Inter-SemiBold', `${INTER}/600SemiBold/Inter_600SemiBold.ttf`, LETTERS)
await writeSubset('Inter-Bold', `${INTER}/700Bold/Inter_700Bold.ttf`, LETTERS)
await writeSubset(
  'JetBrainsMono-SemiBold',
  '@expo-google-fonts/jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold.ttf',
  LETTERS
)

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons'
const allGlyphs: Record<string, number> = require(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`)
const glyphs: Record<string, number> = {}
for (const name of (await readFile('assets/icons.txt', 'utf8')).trim().split('\n')) {
  const codePoint = allGlyphs[name]
  if (!codePoint) throw new Error(`MaterialCommunityIcons has no icon named "${name}".`)
  glyphs[name] = codePoint
}
await writeFile('assets/fonts/glyphs.json', `${JSON.stringify(glyphs, null, 2)}\n`)
await writeSubset(
  'Icons',
  `${ICONS}/Fonts/MaterialCommunityIcons.ttf`,
  String.fromCodePoint(...Object.values(glyphs))
)

// A map pin with a road running into it.
const BLUE = '#2F54C5'
const mark = (scale: number, road: string, dashes: string): string => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <mask id="pin">
      <path fill="#fff" d="M512 152c-157 0-284 125-284 280 0 190 224 397 262 431a33 33 0 0 0 44 0c38-34 262-241 262-431 0-155-127-280-284-280z"/>
      <path fill="${road}" d="M470 270h84a16 16 0 0 1 15 11l96 292a16 16 0 0 1-15 21H374a16 16 0 0 1-15-21l96-292a16 16 0 0 1 15-11z"/>
    </mask>
    <rect width="1024" height="1024" fill="#fff" mask="url(#pin)"/>
    <path stroke="${dashes}" stroke-linecap="round" stroke-width="26" d="M512 316v28m0 56v44m0 58v50"/>
  </g>`
const onBlue = (radius: number): string =>
  `<rect width="1024" height="1024" rx="${radius}" fill="${BLUE}"/>${mark(1, '#000', '#E0B340')}`

for (const [name, width, drawing] of [
  ['icon', 1024, onBlue(0)],
  ['favicon', 96, onBlue(220)],
  ['mark', 1024, mark(0.66, '#000', '#E0B340')],
  ['notification', 96, mark(1.25, '#000', '#fff')],
] as const) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${drawing}</svg>`
  const picture = new Resvg(svg, {fitTo: {mode: 'width', value: width}}).render()
  await writeFile(`assets/images/${name}.png`, picture.asPng())
}
