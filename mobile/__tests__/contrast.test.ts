import {PALETTES} from '@/styles/palette'

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  const grounds = [palette.page, palette.card, palette.well]
  const tones = Object.values(palette).filter((entry) => entry.tint)
  const inks = [...Object.values(palette.ink), ...tones.map(({text}) => text)]

  test('every text reaches 4.5:1 on every ground it can stand on', () => {
    const pairs = [
      ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
      ...tones.flatMap(({fill, onFill, tint, text}) => [
        [onFill, fill],
        [text, tint],
        [palette.ink.strong, tint],
        [palette.ink.soft, tint],
      ]),
    ]
    expect(tones).toHaveLength(8)
    expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([])
  })

  test('a field’s outline reaches 3:1', () => {
    expect(grounds.filter((ground) => contrast(palette.fieldOutline, ground) < 3)).toEqual([])
  })
})
