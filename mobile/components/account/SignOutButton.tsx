import {useState, type ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Confirm} from '@/components/ui/Confirm'
import {useTranslate} from '@/hooks/useTranslate'
import {signOut} from '@/stores/account/actions'
import {useUnsent} from '@/stores/sync/outbox'

export function SignOutButton({userId}: {userId: string}): ReactElement {
  const t = useTranslate()
  const [asking, setAsking] = useState(false)
  const count = useUnsent(userId).length
  const warning = count > 0 ? `${t('account.signOutUnsent', {count})}\n\n` : ''
  return (
    <>
      <Button
        label={t('account.signOut')}
        icon="logout"
        look="outlined"
        onPress={() => setAsking(true)}
        testID="account-sign-out"
      />
      {asking && (
        <Confirm
          title={t('account.signOutTitle')}
          text={warning + t('account.signOutText')}
          confirmLabel={t('account.signOut')}
          tone={warning ? 'danger' : 'brand'}
          onConfirm={() => void signOut(userId)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  )
}
