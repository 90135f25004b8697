import {FlashList, type FlashListProps} from '@shopify/flash-list'
import type {ReactElement} from 'react'
import {View} from 'react-native'

import {SPACE} from '@/styles/metrics'

import {useScreenfulFirst} from './Afterwards'

const Gap = (): ReactElement => <View style={{height: SPACE.md}} />

interface Props<Item> extends FlashListProps<Item> {
  data: Item[]
  /** How many cards fill a phone's screen. Each one more delays the first frame. */
  screenful?: number
}

/** A long list of cards with the page's margins, for `<Screen scrolls={false}>`. */
export function List<Item extends {id: string}>({
  data,
  screenful = 8,
  ...props
}: Props<Item>): ReactElement {
  return (
    <FlashList
      data={useScreenfulFirst(data, screenful)}
      keyExtractor={({id}) => id}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={{padding: SPACE.lg}}
      // By default a new first item would arrive above the visible area.
      maintainVisibleContentPosition={{disabled: true}}
      // By default the first draw lays the page out again every two cards.
      overrideProps={{initialDrawBatchSize: screenful}}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  )
}
