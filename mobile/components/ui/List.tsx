import {FlashList, type FlashListProps} from '@shopify/flash-list'
import {useDeferredValue, type ReactElement} from 'react'
import {View} from 'react-native'

import {SPACE} from '@/styles/metrics'

const DRAW_DISTANCE = 250

const Gap = (): ReactElement => <View style={{height: SPACE.md}} />

/** A long list of cards with the page's margins, for `<Screen scrolls={false}>`. */
export function List<Item extends {id: string}>(props: FlashListProps<Item>): ReactElement {
  // What lies beyond the screen is drawn after its first frame.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0)
  return (
    <FlashList
      drawDistance={drawDistance}
      keyExtractor={({id}) => id}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={{padding: SPACE.lg}}
      // By default a new first item would arrive above the visible area.
      maintainVisibleContentPosition={{disabled: true}}
      // A screenful at once: by default the first draw lays the page out again every two cards.
      overrideProps={{initialDrawBatchSize: 8}}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  )
}
