import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Text} from '@/components/ui/Text'
import {CORNER, SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'
import {TYPE} from '@/styles/typography'

/** At the right, because Google signs its own map at the left. */
export function MapCredit({isOutline}: {isOutline: boolean}): ReactElement {
  const {t} = useTranslation()
  return (
    <Text ink="soft" allowFontScaling={false} style={useStyles().credit}>
      {isOutline && 'Natural Earth · '}
      {t('roads.credit')}
    </Text>
  )
}

const useStyles = themedStyles((palette) => ({
  credit: {
    fontFamily: TYPE.caption.fontFamily,
    fontSize: 11,
    lineHeight: 18,
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.sm,
    borderTopLeftRadius: CORNER.tag,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
}))
