import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Text} from '@/components/ui/Text'
import {CORNER, SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'

/** At the right, because Google signs its own map at the left. */
export function MapCredit({isOutline}: {isOutline: boolean}): ReactElement {
  const {t} = useTranslation()
  return (
    <Text ink="soft" variant="caption" maxFontSizeMultiplier={1} style={useStyles().credit}>
      {isOutline && 'Natural Earth · '}
      {t('roads.credit')}
    </Text>
  )
}

const useStyles = themedStyles((palette) => ({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.sm,
    borderTopLeftRadius: CORNER.tag,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
}))
