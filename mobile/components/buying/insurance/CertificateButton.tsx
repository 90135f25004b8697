import type {Policy} from '@roadside/core/contract/policies'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {FailureNotice} from '@/components/account/FailureNotice'
import {Button} from '@/components/ui/Button'
import {useAction} from '@/hooks/useAction'
import {showCertificate} from '@/stores/buying/certificate'

export function CertificateButton({policy}: {policy: Policy}): ReactElement {
  const {t} = useTranslation()
  const {run, busy, failure} = useAction()
  return (
    <>
      <FailureNotice failure={failure} />
      <Button
        label={t('policies.certificate')}
        icon="file-pdf-box"
        busy={busy}
        onPress={() => void run(() => showCertificate(policy))}
        testID="policy-certificate"
      />
    </>
  )
}
