import type {Policy} from '@roadside/core/contract/policies'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {FailureNotice} from '@/components/ui/FailureNotice'
import {useSingleMutation} from '@/hooks/useSingleMutation'
import {showCertificate} from '@/stores/buying/certificate'

export function CertificateButton({policy}: {policy: Policy}): ReactElement {
  const {t} = useTranslation()
  const {mutate, isPending, error} = useSingleMutation({mutationFn: showCertificate})
  return (
    <>
      <FailureNotice failure={error} />
      <Button
        label={t('policies.certificate')}
        icon="file-pdf-box"
        busy={isPending}
        onPress={() => mutate(policy)}
        testID="policy-certificate"
      />
    </>
  )
}
