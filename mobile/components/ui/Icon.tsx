import {memo, type ReactElement} from 'react'
import {View} from 'react-native'

import glyphs from '@/assets/fonts/glyphs.json'
import {createIconSet} from '@/lib/device/fonts'
import {CORNER} from '@/styles/metrics'
import {inkColor, type Ink, type Tone} from '@/styles/palette'
import {usePalette} from '@/styles/theme'

/** One of the MaterialCommunityIcons listed in assets/icons.txt; the rest are not bundled. */
export type IconName = keyof typeof glyphs

const Glyph = createIconSet(glyphs, 'Icons', require('@/assets/fonts/Icons.ttf'))
export const ICON_FONT_FILE = Glyph.font

interface IconProps {
  name: IconName
  size?: number
  ink?: Ink
  /** For an icon on a filled ground; wins over `ink`. */
  color?: string
}

export const Icon = memo(function Icon({
  name,
  size = 24,
  ink = 'soft',
  color,
}: IconProps): ReactElement {
  const palette = usePalette()
  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Glyph name={name} size={size} color={color ?? inkColor(palette, ink)} />
    </View>
  )
})

interface SquareProps {
  name: IconName
  tone: Tone
  size?: number
}

export function IconSquare({name, tone, size = 40}: SquareProps): ReactElement {
  const {fill, onFill} = usePalette()[tone]
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: CORNER.control + 2,
        backgroundColor: fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.56)} color={onFill} />
    </View>
  )
}
