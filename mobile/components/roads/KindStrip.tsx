import type {RoadEventKind} from '@roadside/core/contract/roadEvents'
import type {ReactElement} from 'react'
import {View} from 'react-native'

import {Icon} from '@/components/ui/Icon'
import {Text} from '@/components/ui/Text'
import {Touchable} from '@/components/ui/Touchable'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'
import {useTextScale} from '@/styles/typography'

import {EVENT_KINDS, KIND_ORDER} from './eventKinds'

interface Props {
  /** Tabs show one kind; checkboxes are the map's layers. */
  role: 'tab' | 'checkbox'
  chosen: RoadEventKind[]
  onPress: (kind: RoadEventKind) => void
}

const LETTER_WIDTH = 7.6
const LARGEST_TEXT = 1.5

/** All five kinds at once: each is as wide as its longest word, and large text takes two rows. */
export function KindStrip({role, chosen, onPress}: Props): ReactElement {
  const t = useTranslate()
  const styles = useStyles()
  const scale = Math.min(useTextScale(), LARGEST_TEXT)
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'group'}
      aria-label={t('roads.kinds')}
      style={styles.strip}
    >
      {KIND_ORDER.map((kind) => {
        const label = t(`roads.${kind}`)
        const isChosen = chosen.includes(kind)
        const {icon, tone} = EVENT_KINDS[kind]
        const letters = Math.max(...label.split(' ').map(({length}) => length))
        return (
          <Touchable
            key={kind}
            role={role}
            aria-label={label}
            aria-checked={role === 'checkbox' ? isChosen : undefined}
            aria-selected={role === 'tab' ? isChosen : undefined}
            onPress={() => onPress(kind)}
            style={[
              styles.kind,
              isChosen && styles.chosen,
              {flexBasis: letters * LETTER_WIDTH * scale},
            ]}
            testID={`kind-${kind}`}
          >
            <Icon name={icon} size={22} ink={isChosen ? tone : 'faint'} />
            <Text
              variant={isChosen ? 'captionStrong' : 'caption'}
              ink={isChosen ? 'strong' : 'soft'}
              maxFontSizeMultiplier={LARGEST_TEXT}
              centered
            >
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 2,
    paddingHorizontal: 2,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
    backgroundColor: palette.card,
  },
  kind: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  chosen: {borderBottomColor: palette.brand.text},
}))
