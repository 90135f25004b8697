import {useEffect, type ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Notice} from '@/components/ui/Notice'
import {useSingleMutation} from '@/hooks/useSingleMutation'
import {useTranslate} from '@/hooks/useTranslate'
import {problemOf} from '@/lib/api/client'
import {askProvider, prepareProvider, type SignInProvider} from '@/lib/device/provider'
import {signIn} from '@/stores/account/actions'

async function signInThrough(provider: SignInProvider): Promise<void> {
  const proof = await askProvider(provider)
  if (proof) await signIn(proof)
}

export function ProviderButton({provider}: {provider: SignInProvider}): ReactElement {
  const t = useTranslate()
  const {mutate, isPending, error} = useSingleMutation({mutationFn: signInThrough})
  useEffect(() => prepareProvider(provider), [provider])
  return (
    <>
      {error && (
        <Notice tone="danger" text={problemOf(error)?.detail ?? t('account.providerFailed')} />
      )}
      <Button
        label={t('account.signInWith', {provider: provider.name})}
        icon="open-in-new"
        look="outlined"
        busy={isPending}
        onPress={() => mutate(provider)}
        testID="sign-in-provider"
      />
    </>
  )
}
