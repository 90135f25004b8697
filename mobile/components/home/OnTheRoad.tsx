import {useNavigation} from '@react-navigation/native'
import type {RoadEvent} from '@roadside/core/contract/roadEvents'
import {distanceKm} from '@roadside/core/position'
import {isClosure} from '@roadside/core/roadEvents'
import type {ReactElement} from 'react'
import {View} from 'react-native'

import {EVENT_KINDS} from '@/components/roads/eventKinds'
import {WaitFigure} from '@/components/roads/WaitFigure'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Section} from '@/components/ui/Section'
import {Skeleton} from '@/components/ui/Skeleton'
import {StaleBanner} from '@/components/ui/StaleBanner'
import {Text} from '@/components/ui/Text'
import type {Home} from '@/hooks/home/useHome'
import {useRoadWords} from '@/hooks/roads/useRoadWords'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'

import {Headline} from './Headline'

export function OnTheRoad({home: {road, position, now}}: {home: Home}): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const words = useRoadWords()
  const navigation = useNavigation()
  const events = road.data && [...road.data.waits, ...road.data.incidents]

  function headline(event: RoadEvent): ReactElement {
    const {id, kind, title} = event
    const isQueue = kind === 'border' && !isClosure(event)
    const details = isQueue
      ? [t('home.carsWait')]
      : [t(isClosure(event) ? 'roads.closed' : `roads.${kind}`), words.validity(event, now)]
    return (
      <Headline
        key={id}
        stripe={EVENT_KINDS[kind].tone}
        title={title}
        details={details}
        onPress={() => navigation.navigate('Info', {kind, eventId: id})}
        testID="home-event"
      >
        {isQueue ? (
          <View>
            <WaitFigure event={event} lane="car" now={now} />
          </View>
        ) : (
          position && <Text variant="figure">{words.distance(distanceKm(position, event))}</Text>
        )}
      </Headline>
    )
  }

  return (
    <Section
      title={t('home.onTheRoad')}
      aside={
        road.updatedAt !== null && (
          <Text variant="caption" ink="faint" testID="home-data-time">
            {t('home.checkedAt', {time: format.moment(road.updatedAt)})}
          </Text>
        )
      }
    >
      <StaleBanner resource={road} />
      {!events && !road.failure && <Skeleton count={3} height={64} />}
      {events?.map(headline)}
      {events?.length === 0 && <Text ink="soft">{t('home.roadsClear')}</Text>}
      {events && <SampleNotice />}
    </Section>
  )
}
