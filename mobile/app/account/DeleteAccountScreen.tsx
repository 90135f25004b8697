import {useState, type ReactElement} from 'react'

import {Finished} from '@/components/account/Finished'
import {SignInFirst} from '@/components/account/SignInFirst'
import {Bullet} from '@/components/ui/Bullet'
import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Confirm} from '@/components/ui/Confirm'
import {FailureNotice} from '@/components/ui/FailureNotice'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'
import {Section} from '@/components/ui/Section'
import {useSingleMutation} from '@/hooks/useSingleMutation'
import {useTranslate} from '@/hooks/useTranslate'
import {deleteAccount} from '@/stores/account/credentials'
import {useUser} from '@/stores/account/session'

export function DeleteAccountScreen(): ReactElement {
  const t = useTranslate()
  const user = useUser()
  const [asking, setAsking] = useState(false)
  const deletion = useSingleMutation({mutationFn: deleteAccount})

  if (deletion.isSuccess) return <Finished title={t('account.deleted')} />
  if (!user && !deletion.isPending) return <SignInFirst />
  return (
    <Screen
      footer={
        <>
          <FailureNotice failure={deletion.error} />
          <Button
            label={t('account.deleteAccount')}
            tone="danger"
            busy={deletion.isPending}
            onPress={() => setAsking(true)}
            testID="delete-submit"
          />
        </>
      }
    >
      <Outcome icon="account-remove-outline" tone="danger" title={t('account.deleteTitle')} />
      <Card>
        <Section title={t('account.whatGoes')}>
          {(['goesAccount', 'goesRecords', 'goesMembership'] as const).map((key) => (
            <Bullet key={key} icon="close" ink="danger" text={t(`account.${key}`)} />
          ))}
        </Section>
      </Card>
      <Card>
        <Section title={t('account.whatStays')}>
          <Bullet text={t('account.staysPolicies')} />
          <Bullet icon="information-outline" ink="note" text={t('account.staysAdvice')} />
        </Section>
      </Card>
      {asking && user && (
        <Confirm
          title={t('account.deleteQuestion')}
          text={t('account.deleteText', {email: user.email})}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setAsking(false)
            deletion.mutate(user.id)
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  )
}
