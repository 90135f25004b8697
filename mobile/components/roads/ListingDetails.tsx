import type {RoadEvent} from '@roadside/core/contract/roadEvents'
import {isClosure} from '@roadside/core/roadEvents'
import type {Crossing} from '@roadside/core/roads/crossings'
import type {Listing} from '@roadside/core/roads/listings'
import type {ReactElement, ReactNode} from 'react'
import {View} from 'react-native'

import {PinButton} from '@/components/home/PinButton'
import {Fact} from '@/components/ui/Fact'
import {IconSquare} from '@/components/ui/Icon'
import {Notice} from '@/components/ui/Notice'
import {SampleNotice} from '@/components/ui/SampleNotice'
import type {SheetContent} from '@/components/ui/Sheet'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {CAMERAS} from '@/lib/api/resources'

import {CrossingCameras} from './CrossingCameras'
import {EventBadges} from './EventBadges'
import {EVENT_KINDS} from './eventKinds'
import {Passages} from './Passages'

function EventDetails({event, now}: {event: RoadEvent; now: number}): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const {description, kind, road, validFrom, validTo, updatedAt} = event
  return (
    <>
      <EventBadges event={event} now={now} isClosed={isClosure(event)} />
      {description !== '' && <Text>{description}</Text>}
      <Stack gap="sm">
        <Fact label={t('roads.kind')} value={t(`roads.${kind}`)} />
        <Fact label={t('roads.road')} value={road} />
        <Fact label={t('roads.validFrom')} value={validFrom && format.dayAndTime(validFrom)} />
        <Fact
          label={t(validTo ? 'roads.validTo' : 'roads.valid')}
          value={validTo ? format.dayAndTime(validTo) : t('roads.openEnded')}
        />
        <Fact label={t('roads.updated')} value={format.dayAndTime(updatedAt)} />
      </Stack>
    </>
  )
}

function CrossingDetails({crossing, now}: {crossing: Crossing; now: number}): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const cameras = useResource(CAMERAS).data
  const {id, title, country, passages} = crossing
  const updatedAt = Math.max(...passages.map(({event}) => Date.parse(event.updatedAt)))
  return (
    <>
      <View>
        <Inline>
          <Text ink="soft" fill>
            {t(country ? `roads.${country}` : 'roads.crossing')}
          </Text>
          <PinButton kind="crossing" id={id} name={title} />
        </Inline>
        <Passages crossing={crossing} now={now} />
        <CrossingCameras crossing={crossing} cameras={cameras} />
      </View>
      {passages.every(({event}) => !event.validTo) && (
        <Fact label={t('roads.valid')} value={t('roads.openEnded')} />
      )}
      <Fact label={t('roads.updated')} value={format.dayAndTime(updatedAt)} />
    </>
  )
}

interface Props {
  listing: Listing
  hasEnded: boolean
  now: number
  /** Stands under the details. */
  action?: ReactNode
}

function ListingDetails({listing: {crossing, event}, hasEnded, now, action}: Props): ReactElement {
  const t = useTranslate()
  if (hasEnded) return <Notice text={t('roads.gone')} testID="event-ended" />
  return (
    <>
      {crossing ? (
        <CrossingDetails crossing={crossing} now={now} />
      ) : (
        <EventDetails event={event} now={now} />
      )}
      <SampleNotice />
      {action}
    </>
  )
}

export function listingSheet(props: Props): SheetContent {
  const {title, kind} = props.listing
  return {
    title,
    leading: <IconSquare name={EVENT_KINDS[kind].icon} tone={EVENT_KINDS[kind].tone} />,
    children: <ListingDetails {...props} />,
    testID: 'event-sheet',
  }
}
