import {memo, type ReactElement} from 'react'
import {StyleSheet, Text, View} from 'react-native'

import glyphs from '@/assets/fonts/glyphs.json'
import {CORNER} from '@/styles/metrics'
import {inkColor, type Ink, type Tone} from '@/styles/palette'
import {usePalette} from '@/styles/theme'

/** One of the MaterialCommunityIcons listed in assets/icons.txt; the rest are not bundled. */
export type IconName = keyof typeof glyphs

export const ICON_FONT_FILE = {Icons: require('@/assets/fonts/Icons.ttf')}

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
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        {width: size, height: size, fontSize: size, color: color ?? inkColor(palette, ink)},
      ]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  )
})

const styles = StyleSheet.create({glyph: {fontFamily: 'Icons', flexShrink: 0, userSelect: 'none'}})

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
