import {useNavigation} from '@react-navigation/native'
import type {HelpRequest} from '@roadside/core/contract/helpRequests'
import {positionOf} from '@roadside/core/help/request'
import {formatPosition} from '@roadside/core/position'
import {memo, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Badge} from '@/components/ui/Badge'
import {Card} from '@/components/ui/Card'
import {IconSquare} from '@/components/ui/Icon'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {useTextScale} from '@/styles/typography'

import {HELP_ICONS} from './helpIcons'

export const HistoryCard = memo(function HistoryCard({
  request,
}: {
  request: HelpRequest
}): ReactElement {
  const {t} = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const {id, type, sentAt, channel, place, plate, note} = request
  const position = positionOf(request)
  const figures = [position && formatPosition(position), plate].filter(Boolean).join(' · ')
  const words = [place || (!position && t('history.noPlace')), note].filter(Boolean).join(' · ')
  return (
    <Card onPress={() => navigation.navigate('HelpEntry', {id})} testID="help-entry">
      <Inline gap="md" wrap>
        <IconSquare name={HELP_ICONS[type]} tone="danger" />
        <Stack gap="none" style={{flexGrow: 1, flexShrink: 1, flexBasis: 110 * useTextScale()}}>
          <Text variant="strong">{t(`help.${type}`)}</Text>
          <Text variant="small" ink="soft">
            {format.dayAndTime(sentAt)}
          </Text>
        </Stack>
        <Badge label={t(`history.${channel}`)} tone="neutral" />
      </Inline>
      {figures ? <Text variant="figureSmall">{figures}</Text> : null}
      {words ? (
        <Text variant="small" ink="soft">
          {words}
        </Text>
      ) : null}
    </Card>
  )
})
