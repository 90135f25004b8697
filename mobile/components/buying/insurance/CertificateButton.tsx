import type {Policy} from '@roadside/core/contract/policies'
import type {ReactElement} from 'react'

import {Button, IconButton} from '@/components/ui/Button'
import {FailureNotice} from '@/components/ui/FailureNotice'
import {Inline} from '@/components/ui/Stack'
import {useSingleMutation} from '@/hooks/useSingleMutation'
import {useTranslate} from '@/hooks/useTranslate'
import {pdfFiles} from '@/lib/device/pdf'
import type {ShowPdf} from '@/lib/device/types'
import {showCertificate} from '@/stores/buying/certificate'

export function CertificateButton({policy}: {policy: Policy}): ReactElement {
  const t = useTranslate()
  const {open, share} = pdfFiles
  const {mutate, isPending, error} = useSingleMutation({
    mutationFn: (show: ShowPdf) => showCertificate(policy, show),
  })
  return (
    <>
      <FailureNotice failure={error} />
      <Inline>
        <Button
          label={t('policies.certificate')}
          icon="file-pdf-box"
          busy={isPending}
          onPress={() => mutate(open)}
          style={{flex: 1}}
          testID="policy-certificate"
        />
        {share && (
          <IconButton
            icon="share-variant-outline"
            label={t('policies.shareCertificate')}
            tone="brand"
            onPress={() => mutate(share)}
            testID="policy-share"
          />
        )}
      </Inline>
    </>
  )
}
