import {inLanguage} from '@roadside/core/language'
import {allPlaces, type Place} from '@roadside/core/places/places'
import {Fragment, memo, useMemo, type ReactElement} from 'react'
import {View, type ViewStyle} from 'react-native'

import {Text} from '@/components/ui/Text'
import {useLanguageStore} from '@/stores/settings/language'
import {CORNER} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'

import {FACE_SIZE} from './MarkerFace'
import {placeNames, placeSigns, type Box} from './placeNames'
import type {Sign} from './roadShapes'
import type {SurfaceProps} from './types'
import {onScreen, project, type Point} from './viewport'

const LETTER_WIDTH = 7.2
const LINE = {width: 160, height: 16}
const DOT = 6
const TOWNS_BEFORE_ROADS = 4

/** The smallest town named at zoom 6. Each level in takes a town a third that size. */
const FIRST_POPULATION = 70_000
const weightOf = ({population, country}: Place): number =>
  country === 'RS' ? population : population / 3

const boxOf = (text: string, at: Point, padding = 0): Box & {text: string} => ({
  text,
  ...at,
  width: text.length * LETTER_WIDTH + padding,
  height: LINE.height,
})
const movedTo = ({x, y}: Point): ViewStyle => ({transform: [{translateX: x}, {translateY: y}]})

/** Kept apart from its position, so that a pan does not draw the text again. */
const Label = memo(function Label({text, look}: {text: string; look: 'town' | Sign['class']}) {
  const styles = useStyles()
  return (
    <Text
      ink={look === 'town' ? 'soft' : look === 'motorway' ? 'gold' : 'strong'}
      variant={look === 'regional' ? 'caption' : 'captionStrong'}
      maxFontSizeMultiplier={1}
      style={[styles.words, look !== 'town' && styles.sign, look === 'motorway' && styles.motorway]}
      testID={look === 'town' ? undefined : 'road-number'}
    >
      {text}
    </Text>
  )
})

/** Towns and road numbers, clear of the markers and of each other. */
export function MapLabels({
  viewport,
  size,
  markers,
  signs,
}: Omit<SurfaceProps, 'onMove'> & {signs: Sign[]}): ReactElement {
  const styles = useStyles()
  const language = useLanguageStore()
  const level = Math.round(viewport.zoom * 2) / 2
  const towns = useMemo(
    () =>
      allPlaces()
        .filter((place) => weightOf(place) >= FIRST_POPULATION / 3 ** (level - 6))
        .sort((a, b) => weightOf(b) - weightOf(a))
        .map((place) => ({text: inLanguage(place.name, language), ...project(place)})),
    [level, language]
  )
  const faces = markers.map((marker) => ({
    ...onScreen(project(marker), viewport, size),
    width: FACE_SIZE + 4,
    height: FACE_SIZE + 4,
  }))
  const inView = towns.flatMap((town) => {
    const {x, y} = onScreen(town, viewport, size)
    const isInView = x > 0 && x < size.width && y > 0 && y < size.height
    return isInView ? [{key: `${town.x} ${town.y}`, ...boxOf(town.text, {x, y})}] : []
  })
  // Road numbers yield to the largest towns, and the other towns to them.
  const largest = placeNames(inView.slice(0, TOWNS_BEFORE_ROADS), faces, size)
  const numbers = placeSigns(
    signs.map((sign) => ({sign, ...boxOf(sign.text, onScreen(sign, viewport, size), 10)})),
    [...faces, ...largest.flatMap(({name, at}) => [at, {...name, width: DOT, height: DOT}])],
    size
  )
  const names = placeNames(inView, [...faces, ...numbers], size)
  return (
    <View aria-hidden style={styles.layer}>
      {numbers.map(({sign, ...at}) => (
        <View key={`${sign.text} ${sign.x} ${sign.y}`} style={[styles.label, movedTo(at)]}>
          <Label text={sign.text} look={sign.class} />
        </View>
      ))}
      {names.map(({name, at}) => (
        <Fragment key={name.key}>
          <View style={[styles.dot, movedTo(name)]} />
          <View style={[styles.label, movedTo(at)]}>
            <Label text={name.text} look="town" />
          </View>
        </Fragment>
      ))}
    </View>
  )
}

const useStyles = themedStyles((palette) => ({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  dot: {
    position: 'absolute',
    left: -DOT / 2,
    top: -DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT,
    backgroundColor: palette.fieldOutline,
  },
  label: {
    ...LINE,
    position: 'absolute',
    left: -LINE.width / 2,
    top: -LINE.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The halo keeps a name legible where a road runs under it.
  words: {textShadowColor: palette.map.home, textShadowRadius: 3},
  sign: {
    paddingHorizontal: 3,
    borderRadius: CORNER.tag,
    borderWidth: 1,
    borderColor: palette.map.border,
    backgroundColor: palette.card,
  },
  motorway: {borderColor: palette.map.majorRoad, backgroundColor: palette.gold.tint},
}))
