import {SKETCH_PREFIX} from '@roadside/core/contract/roads'
import type {ReactElement} from 'react'

import {Text} from '@/components/ui/Text'
import {useKnownCopy} from '@/hooks/useKnownCopy'
import {useTranslate} from '@/hooks/useTranslate'
import {ROADS} from '@/lib/api/resources'
import {CORNER, SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'

/** At the right, because Google signs its own map at the left. */
export function MapCredit({isOutline}: {isOutline: boolean}): ReactElement {
  const t = useTranslate()
  const isSketch = useKnownCopy(ROADS)?.some(({id}) => id.startsWith(SKETCH_PREFIX))
  return (
    <Text ink="soft" variant="caption" maxFontSizeMultiplier={1} style={useStyles().credit}>
      {isOutline && isSketch && `${t('roads.sampleRoads')} · `}
      {isOutline && 'Natural Earth · GeoNames (CC BY 4.0) · '}
      {t('roads.credit')}
    </Text>
  )
}

const useStyles = themedStyles((palette) => ({
  credit: {
    position: 'absolute',
    fontSize: 10,
    lineHeight: 13,
    textAlign: 'right',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.sm,
    borderTopLeftRadius: CORNER.tag,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
}))
