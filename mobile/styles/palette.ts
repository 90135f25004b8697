import {TONES, type Palette} from '@roadside/core/palette'

export {PALETTES, type Palette, type Tone, type ToneColors} from '@roadside/core/palette'

/** What text or an icon may be coloured with. */
export const INKS = ['strong', 'soft', 'faint', ...TONES] as const
export type Ink = (typeof INKS)[number]

export function inkColor(palette: Palette, ink: Ink): string {
  return ink === 'strong' || ink === 'soft' || ink === 'faint'
    ? palette.ink[ink]
    : palette[ink].text
}
