import {useState, type ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Confirm} from '@/components/ui/Confirm'
import {useSingleMutation} from '@/hooks/useSingleMutation'
import {useTranslate} from '@/hooks/useTranslate'
import {command} from '@/lib/api/client'
import {refreshPurchases} from '@/stores/buying/refresh'

import {SaleFailure} from './SaleFailure'

interface Props {
  /** An unpaid policy, or the open payment for a membership. */
  path: `/${'policies' | 'payments'}/${string}`
  onDone: () => unknown
}

export function GiveUpButton({path, onDone}: Props): ReactElement {
  const t = useTranslate()
  const [asking, setAsking] = useState(false)
  async function giveUp(): Promise<void> {
    // Awaited, or Retry would show for a moment beside a policy that is already cancelled.
    await command(`${path}/cancel`, {method: 'POST'}).finally(refreshPurchases)
    await onDone()
  }
  const {mutate, isPending, error} = useSingleMutation({mutationFn: giveUp})
  return (
    <>
      <SaleFailure failure={error} />
      <Button
        label={t('policies.giveUp')}
        look="outlined"
        busy={isPending}
        onPress={() => setAsking(true)}
        testID="purchase-cancel"
      />
      {asking && (
        <Confirm
          title={t('policies.giveUpTitle')}
          text={t('policies.giveUpText')}
          confirmLabel={t('policies.giveUp')}
          onConfirm={() => {
            setAsking(false)
            mutate()
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  )
}
