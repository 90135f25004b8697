import {positionOf} from '@roadside/core/help/request'
import {formatPosition} from '@roadside/core/position'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {CallNotice} from '@/components/help/CallNotice'
import {HelpActions} from '@/components/help/HelpActions'
import {ShareLocation} from '@/components/help/ShareLocation'
import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {NotFound} from '@/components/ui/NotFound'
import {Screen} from '@/components/ui/Screen'
import {Section} from '@/components/ui/Section'
import {Text} from '@/components/ui/Text'
import {useCallCenter} from '@/hooks/help/useCallCenter'
import {useFormat} from '@/hooks/useFormat'
import {openTab, useParams} from '@/lib/navigation/navigate'
import {draftFrom} from '@/stores/help/draft'
import {useHelpHistory} from '@/stores/help/history'

export function HelpEntryScreen(): ReactElement {
  const {t} = useTranslation()
  const format = useFormat()
  const center = useCallCenter()
  const {id} = useParams<'HelpEntry'>()
  const request = useHelpHistory((history) => history.find((entry) => entry.id === id))
  if (!request) {
    return (
      <Screen>
        <NotFound />
      </Screen>
    )
  }

  const {type, sentAt, channel, accuracyM, place, plate, note, text} = request
  const position = positionOf(request)
  const sendAgain = (): void => {
    draftFrom(request)
    openTab('Help')
  }
  return (
    <Screen
      title={t(`help.${type}`)}
      footer={
        <HelpActions
          send={{label: t('history.sendAgain'), onPress: sendAgain, testID: 'help-send-again'}}
          call={{onPress: () => void center.callAbout(request), testID: 'entry-call'}}
        />
      }
    >
      <CallNotice center={center} />
      <Card>
        <Fact label={t('history.time')} value={format.dayAndTime(sentAt)} />
        <Fact label={t('history.channel')} value={t(`history.${channel}`)} />
        <Fact
          label={t('history.coordinates')}
          value={position && formatPosition(position)}
          figure
        />
        <Fact
          label={t('history.accuracy')}
          value={accuracyM === null ? null : t('location.accuracy', {metres: accuracyM})}
        />
        <Fact
          label={t('history.place')}
          value={place || (position ? null : t('history.noPlace'))}
        />
        <Fact label={t('vehicles.one')} value={plate} figure />
        <Fact label={t('help.note')} value={note} />
      </Card>
      {text ? (
        <Section title={t('history.exactText')}>
          <Card>
            <Text variant="figureSmall" selectable testID="help-entry-text">
              {text}
            </Text>
          </Card>
        </Section>
      ) : null}
      <ShareLocation position={position} place={place} />
      <Text variant="small" ink="soft" centered>
        {t('history.sendAgainHint')}
      </Text>
    </Screen>
  )
}
