import {staleAge} from '@roadside/core/help/fix'
import {incidentsOf} from '@roadside/core/help/incident'
import {fixOf} from '@roadside/core/help/request'
import {formatPosition} from '@roadside/core/position'
import type {ReactElement} from 'react'

import {NotInAccount} from '@/components/account/NotInAccount'
import {CallNotice} from '@/components/help/CallNotice'
import {HelpActions} from '@/components/help/HelpActions'
import {ShareLocation} from '@/components/help/ShareLocation'
import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {Screen} from '@/components/ui/Screen'
import {Section} from '@/components/ui/Section'
import {Text} from '@/components/ui/Text'
import {useCallCenter} from '@/hooks/help/useCallCenter'
import {useHelpWords, useWhereabouts} from '@/hooks/help/useHelpWords'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {openTab, useParams} from '@/lib/navigation/navigate'
import {draftAgain} from '@/stores/help/draft'
import {useHelpHistory} from '@/stores/help/history'

export function HelpEntryScreen(): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const center = useCallCenter()
  const {id} = useParams<'HelpEntry'>()
  const words = useHelpWords()
  const history = useHelpHistory()
  const request = history.find((entry) => entry.id === id)
  const fix = request ? fixOf(request) : null
  const whereabouts = useWhereabouts(fix)
  if (!request) return <NotInAccount />

  const {sentAt, channel, place, plate, note, text} = request
  // A call goes by the kind of help that its incident's messages asked for.
  const {type} =
    (channel === 'call' && incidentsOf(history).find(({requests}) => requests.includes(request))) ||
    request
  const age = fix && staleAge(fix, Date.parse(sentAt))
  const sendAgain = (): void => {
    draftAgain({...request, type})
    openTab('Help')
  }
  return (
    <Screen
      title={words.kind(type)}
      footer={
        <>
          <Text variant="caption" ink="soft" centered>
            {t('history.sendAgainHint')}
          </Text>
          <HelpActions
            send={{label: t('history.sendAgain'), onPress: sendAgain, testID: 'help-send-again'}}
            call={{onPress: () => void center.callAbout({type, plate}), testID: 'entry-call'}}
          />
        </>
      }
    >
      <CallNotice center={center} />
      <Card>
        <Fact label={t('history.time')} value={format.dayAndTime(sentAt)} />
        <Fact label={t('history.channel')} value={words.channel(channel)} />
        <Fact label={t('history.coordinates')} value={fix && formatPosition(fix)} figure />
        {age && (
          <Text variant="smallStrong" ink="caution">
            {words.ageThen(age)}
          </Text>
        )}
        <Fact label={t('history.accuracy')} value={fix && words.accuracy(fix)} />
        <Fact label={t('history.whereabouts')} value={whereabouts} />
        <Fact label={t('history.place')} value={place || (fix ? null : t('history.noPlace'))} />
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
      <ShareLocation request={request} />
    </Screen>
  )
}
