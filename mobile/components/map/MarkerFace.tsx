import {memo, type ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import {Icon} from '@/components/ui/Icon'
import {Text} from '@/components/ui/Text'
import {CORNER, TOUCH_TARGET} from '@/styles/metrics'
import {themedStyles, usePalette} from '@/styles/theme'

import type {Marker} from './types'

export const FACE_SIZE = 32
const MOST_SHOWN = 999

/** For the view that holds a face. */
export const FACE_FRAME = StyleSheet.create({
  frame: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}).frame

/** A square in its kind's colour, with a count if it stands for several; a disc for a mixture. */
export const MarkerFace = memo(function MarkerFace({
  look,
  count,
  isChosen,
}: Pick<Marker, 'look' | 'count' | 'isChosen'>): ReactElement {
  const styles = useStyles()
  const palette = usePalette()
  const {fill, onFill} = palette[look?.tone ?? 'navy']
  const figure = (color: string): ReactElement => (
    <Text variant="captionStrong" maxFontSizeMultiplier={1} style={{color}}>
      {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
    </Text>
  )
  return (
    <>
      <View
        style={[
          styles.face,
          !look && styles.disc,
          isChosen && styles.chosen,
          {backgroundColor: fill},
        ]}
      >
        {look ? <Icon name={look.icon} size={isChosen ? 26 : 18} color={onFill} /> : figure(onFill)}
      </View>
      {look && count > 1 && <View style={styles.badge}>{figure(palette.ink.strong)}</View>}
    </>
  )
})

const useStyles = themedStyles((palette) => ({
  face: {
    minWidth: FACE_SIZE,
    height: FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control + 2,
    borderWidth: 2,
    borderColor: palette.navy.onFill,
    boxShadow: `0 1px 3px ${palette.scrim}`,
  },
  disc: {paddingHorizontal: 4, borderRadius: CORNER.pill},
  chosen: {width: 44, height: 44, borderRadius: CORNER.card},
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 3,
    alignItems: 'center',
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: palette.fieldOutline,
    backgroundColor: palette.card,
  },
}))
