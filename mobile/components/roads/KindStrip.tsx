import type {RoadEventKind} from '@roadside/core/contract/roadEvents'
import {useEffect, useRef, useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'
import {Platform, ScrollView, View} from 'react-native'

import {Chip} from '@/components/ui/Chip'
import {Inline} from '@/components/ui/Stack'
import {SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'

import {EVENT_KINDS, KIND_ORDER} from './eventKinds'

interface Props {
  /** Tabs show one kind; checkboxes are the map's layers. */
  role: 'tab' | 'checkbox'
  chosen: RoadEventKind[]
  onPress: (kind: RoadEventKind) => void
}

export function KindStrip({role, chosen, onPress}: Props): ReactElement {
  const {t} = useTranslation()
  const styles = useStyles()
  const strip = useRef<ScrollView>(null)
  const [starts, setStarts] = useState<Partial<Record<RoadEventKind, number>>>({})
  const tabStart = role === 'tab' && chosen[0] ? starts[chosen[0]] : undefined
  useEffect(() => {
    if (tabStart !== undefined) strip.current?.scrollTo({x: Math.max(0, tabStart - SPACE.xxxl)})
  }, [tabStart])

  return (
    // A mouse has only the scroll bar to reach the last kinds with.
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      style={styles.strip}
    >
      <Inline
        role={role === 'tab' ? 'tablist' : 'group'}
        aria-label={t('roads.kinds')}
        style={styles.chips}
      >
        {KIND_ORDER.map((kind) => (
          <View
            key={kind}
            onLayout={({nativeEvent: {layout}}) =>
              setStarts((known) => ({...known, [kind]: layout.x}))
            }
          >
            <Chip
              role={role}
              label={t(`roads.${kind}`)}
              icon={EVENT_KINDS[kind].icon}
              chosen={chosen.includes(kind)}
              onPress={() => onPress(kind)}
              testID={`kind-${kind}`}
            />
          </View>
        ))}
      </Inline>
    </ScrollView>
  )
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
    backgroundColor: palette.card,
  },
  chips: {paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm},
}))
