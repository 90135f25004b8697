import {FlashList} from '@shopify/flash-list'
import {Fragment, useMemo, type ReactElement, type ReactNode} from 'react'
import {View} from 'react-native'

import {SPACE} from '@/styles/metrics'

import {useScreenfulFirst} from './Afterwards'
import {Stack} from './Stack'

interface Props<Item> {
  items: Item[]
  card: (item: Item) => ReactElement
  header?: ReactNode
  /** How many cards fill a phone's screen. Each one more delays the first frame. */
  screenful?: number
  testID?: string
}

/** A long list of cards with the page's margins, for `<Screen scrolls={false}>`. */
export function List<Item extends {id: string}>({
  items,
  card,
  header,
  screenful = 8,
  testID,
}: Props<Item>): ReactElement {
  const drawn = useScreenfulFirst(items, screenful)
  const recycled = useMemo(() => drawn.slice(screenful), [drawn, screenful])
  return (
    <FlashList
      // FlashList draws its own first cards only once it is measured, in one task that no tap can
      // interrupt. Those in its header need no measuring.
      ListHeaderComponent={
        <Stack>
          {header}
          {drawn.slice(0, screenful).map((item) => (
            <Fragment key={item.id}>{card(item)}</Fragment>
          ))}
        </Stack>
      }
      data={recycled}
      renderItem={({item}) => <View style={{paddingTop: SPACE.md}}>{card(item)}</View>}
      keyExtractor={({id}) => id}
      contentContainerStyle={{padding: SPACE.lg}}
      // By default a new first item would arrive above the visible area.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      testID={testID}
    />
  )
}
