import {useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {Confirm} from '@/components/ui/Confirm'
import {signOut} from '@/lib/account'

export function SignOutButton(): ReactElement {
  const {t} = useTranslation()
  const [asking, setAsking] = useState(false)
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
          text={t('account.signOutText')}
          confirmLabel={t('account.signOut')}
          tone="brand"
          onConfirm={() => void signOut()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  )
}
