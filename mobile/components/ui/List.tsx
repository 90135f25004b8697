import {FlashList, type FlashListProps} from '@shopify/flash-list'
import type {ReactElement} from 'react'
import {View} from 'react-native'

import {SPACE} from '@/styles/metrics'

const Gap = (): ReactElement => <View style={{height: SPACE.md}} />

/** A long list of cards with the page's margins, for `<Screen scrolls={false}>`. */
export function List<Item extends {id: string}>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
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
