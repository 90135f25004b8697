import type {RoadEvent} from '@roadside/core/contract/roadEvents'
import {hasStarted} from '@roadside/core/validity'
import type {ReactElement, ReactNode} from 'react'
import {useTranslation} from 'react-i18next'

import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {IconSquare} from '@/components/ui/Icon'
import {Notice} from '@/components/ui/Notice'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Sheet} from '@/components/ui/Sheet'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useRoadWords} from '@/hooks/roads/useRoadWords'
import {useFormat} from '@/hooks/useFormat'

import {BorderWaits} from './BorderWaits'
import {EVENT_KINDS} from './eventKinds'

interface Props {
  event: RoadEvent
  now: number
  onClose: () => void
  /** An action under the details. */
  children?: ReactNode
}

export function EventSheet({event, now, onClose, children}: Props): ReactElement {
  const {t} = useTranslation()
  const format = useFormat()
  const words = useRoadWords()
  const {title, description, kind, validFrom, validTo, updatedAt} = event
  const {icon, tone} = EVENT_KINDS[kind]
  const start = !hasStarted(event, now) && words.validity(event, now)
  return (
    <Sheet
      title={title}
      leading={<IconSquare name={icon} tone={tone} />}
      onClose={onClose}
      testID="event-sheet"
    >
      {start && <Notice icon="calendar-outline" text={start} />}
      {description !== '' && <Text>{description}</Text>}
      {kind === 'border' && (
        <Card>
          <BorderWaits event={event} now={now} />
        </Card>
      )}
      <Stack gap="sm">
        <Fact label={t('roads.kind')} value={t(`roads.${kind}`)} />
        <Fact label={t('roads.validFrom')} value={validFrom && format.dayAndTime(validFrom)} />
        <Fact
          label={t(validTo ? 'roads.validTo' : 'roads.valid')}
          value={validTo ? format.dayAndTime(validTo) : t('roads.openEnded')}
        />
        <Fact label={t('roads.updated')} value={format.dayAndTime(updatedAt)} />
      </Stack>
      <SampleNotice />
      {children}
    </Sheet>
  )
}
