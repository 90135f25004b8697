import type {Policy} from '@roadside/core/contract/policies'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {Notice} from '@/components/ui/Notice'
import {useAction} from '@/hooks/useAction'
import {useFailureText} from '@/hooks/useFailureText'
import {showCertificate} from '@/lib/sales/certificate'

export function CertificateButton({policy}: {policy: Policy}): ReactElement {
  const {t} = useTranslation()
  const failureText = useFailureText()
  const {run, busy, failure} = useAction()
  return (
    <>
      {failure ? <Notice tone="danger" text={failureText(failure)} /> : null}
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
