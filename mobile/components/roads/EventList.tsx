import type {Camera} from '@roadside/core/contract/cameras'
import type {RoadEventKind} from '@roadside/core/contract/roadEvents'
import {orderEvents} from '@roadside/core/roadEvents'
import {groupOf, groupsOf, type Listing} from '@roadside/core/roads/listings'
import {memo, useMemo, useState, type ReactElement} from 'react'

import {Chip} from '@/components/ui/Chip'
import {List} from '@/components/ui/List'
import {Notice} from '@/components/ui/Notice'
import {Outcome} from '@/components/ui/Outcome'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useMovingPosition} from '@/hooks/roads/useMovingPosition'
import {useTranslate} from '@/hooks/useTranslate'

import {EVENT_KINDS} from './eventKinds'
import {GroupFilter} from './GroupFilter'
import {ListingCard} from './ListingCard'

interface Props {
  listings: Listing[]
  cameras: Camera[] | undefined
  kind: RoadEventKind
  now: number
  onOpen: (id: string) => void
}

/** One kind's cards: nearest first when location is allowed, and by name otherwise. */
export const EventList = memo(function EventList({listings, kind, ...card}: Props): ReactElement {
  const t = useTranslate()
  const {position: from, search, ask, openSettings} = useMovingPosition()
  const ofKind = useMemo(() => listings.filter((each) => each.kind === kind), [listings, kind])
  const groups = useMemo(() => groupsOf(ofKind), [ofKind])
  const by = kind === 'border' ? 'country' : 'road'
  // A chosen road holds across the tabs, so that one journey can be looked through.
  const [filters, setFilters] = useState({country: null, road: null} as Record<
    typeof by,
    string | null
  >)
  const group = filters[by]
  const ordered = useMemo(
    () => orderEvents(group ? ofKind.filter((each) => groupOf(each) === group) : ofKind, from),
    [ofKind, group, from]
  )
  const unplaced = group ? ofKind.filter((each) => groupOf(each) === null).length : 0

  const header = (
    <Stack gap="sm">
      <SampleNotice />
      <Inline wrap>
        {(groups.length > 0 || group !== null) && (
          <GroupFilter
            by={by}
            groups={groups}
            chosen={group}
            onChoose={(next) => setFilters({...filters, [by]: next})}
          />
        )}
        {!from && ordered.length > 0 && search !== 'running' && (
          <Chip
            role="button"
            label={t('roads.orderByDistance')}
            onPress={ask}
            testID="order-by-distance"
          />
        )}
      </Inline>
      {!from && search === 'failed' && (
        <Notice
          text={t('roads.noPosition')}
          action={openSettings && {label: t('roads.openSettings'), onPress: openSettings}}
          testID="no-position"
        />
      )}
      {unplaced > 0 && <Notice text={t('roads.unplaced', {total: unplaced})} />}
      {ordered.length > 0 ? (
        <Text variant="label" ink="soft">
          {t(from ? 'roads.byDistance' : search === 'running' ? 'roads.locating' : 'roads.byName')}
        </Text>
      ) : (
        <Outcome {...EVENT_KINDS[kind]} title={t('roads.emptyTitle')} text={t('roads.emptyText')} />
      )}
    </Stack>
  )
  return (
    <List
      // A new order starts at the top, with its cards in that order for a screen reader too.
      key={`${kind} ${from !== null}`}
      items={ordered}
      card={(listing) => <ListingCard listing={listing} from={from} {...card} />}
      screenful={kind === 'border' ? 3 : 5}
      header={header}
      testID="event-list"
    />
  )
})
