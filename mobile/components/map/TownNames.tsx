import {inLanguage} from '@roadside/core/language'
import {Fragment, type ReactElement} from 'react'
import {View} from 'react-native'

import {Text} from '@/components/ui/Text'
import {useLanguageStore} from '@/stores/settings/language'
import {themedStyles} from '@/styles/theme'

import {onScreen, project} from './viewport'
import {FACE_SIZE} from './MarkerFace'
import {placeNames} from './placeNames'
import {TOWNS} from './towns'
import type {SurfaceProps} from './types'

const LETTER_WIDTH = 7.2
const LINE = {width: 160, height: 16}
const DOT = 6

export function TownNames({viewport, size, markers}: Omit<SurfaceProps, 'onMove'>): ReactElement {
  const styles = useStyles()
  const language = useLanguageStore()
  const names = TOWNS.filter(({fromZoom}) => fromZoom <= viewport.zoom)
    .map((town) => ({town, ...onScreen(town, viewport, size)}))
    .filter(({x, y}) => x > 0 && x < size.width && y > 0 && y < size.height)
    .map(({town, ...dot}) => {
      const text = inLanguage(town.name, language)
      return {text, ...dot, width: text.length * LETTER_WIDTH, height: LINE.height}
    })
  const faces = markers.map((marker) => ({
    ...onScreen(project(marker), viewport, size),
    width: FACE_SIZE + 4,
    height: FACE_SIZE + 4,
  }))
  return (
    <View aria-hidden style={styles.layer}>
      {placeNames(names, faces).map(({name, at}) => (
        <Fragment key={name.text}>
          <View style={[styles.dot, {transform: [{translateX: name.x}, {translateY: name.y}]}]} />
          <Text
            ink="soft"
            centered
            variant="captionStrong"
            maxFontSizeMultiplier={1}
            style={[styles.name, {transform: [{translateX: at.x}, {translateY: at.y}]}]}
          >
            {name.text}
          </Text>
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
  name: {
    ...LINE,
    position: 'absolute',
    left: -LINE.width / 2,
    top: -LINE.height / 2,
  },
}))
