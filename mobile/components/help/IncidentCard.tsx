import {useNavigation} from '@react-navigation/native'
import type {HelpRequest} from '@roadside/core/contract/helpRequests'
import {staleAge} from '@roadside/core/help/fix'
import type {Incident} from '@roadside/core/help/incident'
import {fixOf} from '@roadside/core/help/request'
import {formatPosition} from '@roadside/core/position'
import {memo, type ReactElement} from 'react'

import {Badge} from '@/components/ui/Badge'
import {IconSquare} from '@/components/ui/Icon'
import {RowList} from '@/components/ui/Row'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {Touchable} from '@/components/ui/Touchable'
import {useHelpWords} from '@/hooks/help/useHelpWords'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'
import {useTextScale} from '@/styles/typography'

import {HELP_ICONS} from './helpIcons'

function RequestRow({request, incident}: {request: HelpRequest; incident: Incident}): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const words = useHelpWords()
  const navigation = useNavigation()
  const {id, type, sentAt, channel, place, plate, note} = request
  const isHeading = request === incident.latest
  const fix = fixOf(request)
  const age = fix && staleAge(fix, Date.parse(sentAt))
  const figures = [fix && formatPosition(fix), plate].filter(Boolean).join(' · ')
  const remarks = [
    channel === 'sms' && type !== incident.type && words.kind(type),
    age && words.ageThen(age),
    place || (!fix && channel === 'sms' && t('history.noPlace')),
    note,
  ].filter(Boolean)
  return (
    <Touchable
      onPress={() => navigation.navigate('HelpEntry', {id})}
      style={{padding: SPACE.lg, gap: SPACE.sm}}
      testID="help-entry"
    >
      <Inline gap="md" wrap>
        {isHeading && (
          <IconSquare name={incident.type ? HELP_ICONS[incident.type] : 'phone'} tone="danger" />
        )}
        <Stack gap="none" style={{flexGrow: 1, flexShrink: 1, flexBasis: 110 * useTextScale()}}>
          {isHeading && <Text variant="strong">{words.kind(incident.type)}</Text>}
          <Text variant="small" ink="soft">
            {format.dayAndTime(sentAt)}
          </Text>
        </Stack>
        <Badge label={words.channel(channel)} tone="neutral" />
      </Inline>
      {figures ? <Text variant="figureSmall">{figures}</Text> : null}
      {remarks.length > 0 && (
        <Text variant="small" ink="soft">
          {remarks.join(' · ')}
        </Text>
      )}
    </Touchable>
  )
}

/** One incident's messages and calls, newest first, under its kind of help. */
export const IncidentCard = memo(function IncidentCard({
  incident,
}: {
  incident: Incident
}): ReactElement {
  return (
    <Stack testID="help-incident">
      <RowList>
        {incident.requests.map((request) => (
          <RequestRow key={request.id} request={request} incident={incident} />
        ))}
      </RowList>
    </Stack>
  )
})
