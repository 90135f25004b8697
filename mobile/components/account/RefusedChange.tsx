import type {Problem} from '@roadside/core/contract/problem'
import type {Change} from '@roadside/core/outbox'
import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Grid} from '@/components/ui/Grid'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {removeEntry, setRefusal} from '@/stores/sync/outbox'
import {syncNow} from '@/stores/sync/schedule'

interface Props {
  id: string
  change: Change
  refusal: Problem
}

/** A change that the server would not take, kept until the driver retries or discards it. */
export function RefusedChange({id, change: {kind, record}, refusal}: Props): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const subject = kind === 'addHelpRequest' ? format.dayAndTime(record.sentAt) : record.plate
  const deletedElsewhere = kind === 'saveVehicle' && refusal.type === '/problems/not-found'
  const cause = refusal.status >= 500 ? t('sync.serverFailed') : refusal.detail
  return (
    <Card stripe="danger" testID="refused-change">
      <Text role="alert" variant="strong">
        {t(`account.${kind}Refused`, {subject})}
      </Text>
      <Text variant="small" ink="soft">
        {deletedElsewhere ? t('account.deletedElsewhere') : cause}
      </Text>
      <Grid cellWidth={110}>
        {!deletedElsewhere && (
          <Button
            label={t('common.retryShort')}
            look="outlined"
            compact
            onPress={() => void setRefusal(id, null).then(syncNow)}
            testID="refused-retry"
          />
        )}
        <Button
          label={t(deletedElsewhere ? 'common.close' : 'common.discard')}
          look="plain"
          compact
          onPress={() => void removeEntry(id)}
          testID="refused-discard"
        />
      </Grid>
    </Card>
  )
}
