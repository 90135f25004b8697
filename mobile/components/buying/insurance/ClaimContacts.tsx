import {claimContacts, dialable} from '@roadside/core/companies'
import type {Policy} from '@roadside/core/contract/policies'
import {useState, type ReactElement} from 'react'

import {Notice} from '@/components/ui/Notice'
import {Row, RowList} from '@/components/ui/Row'
import {useCompanies} from '@/hooks/buying/useCompanies'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {dial} from '@/lib/device/dialer'
import {openLink} from '@/lib/device/link'
import {useConfig} from '@/stores/settings/config'

/** Calls and a written claim. With no contacts on the phone, the operations center takes the call. */
export function ClaimContacts({policy}: {policy: Policy}): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const {center} = useConfig()
  const [opened, setOpened] = useState(true)
  const {phone, abroadPhone, email} = claimContacts(useCompanies('insurance', policy))
  const call = (number: string): void => void dial(dialable(number)).then(setOpened)

  function write(address: string): void {
    const subject = t('claim.subject', {number: policy.policyNumber ?? ''})
    const lines = [
      `${t('policies.number')}: ${policy.policyNumber}`,
      `${policy.productName}, ${policy.tierName}`,
      `${t('insurance.insured')}: ${policy.insuredName}`,
      ...(policy.plate ? [`${t('insurance.vehicle')}: ${policy.plate}`] : []),
      `${t('insurance.period')}: ${format.period(policy)}`,
      '',
      ...(['when', 'what', 'phone'] as const).map((asked) => `${t(`claim.${asked}`)}: `),
    ]
    const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(lines.join('\r\n'))}`
    void openLink(`mailto:${address}?${query}`).then(setOpened)
  }

  return (
    <>
      <RowList>
        <Row
          icon="phone"
          title={t(phone ? 'claim.call' : 'claim.callCenter')}
          caption={phone ?? center.phoneNumber}
          onPress={() => call(phone ?? center.phoneNumber)}
          testID="claim-call"
        />
        {abroadPhone && (
          <Row
            icon="airplane"
            tone="note"
            title={t('claim.callFromAbroad')}
            caption={abroadPhone}
            onPress={() => call(abroadPhone)}
            testID="claim-call-abroad"
          />
        )}
        {email && (
          <Row
            icon="email-outline"
            tone="good"
            title={t('claim.write')}
            caption={email}
            onPress={() => write(email)}
            testID="claim-mail"
          />
        )}
      </RowList>
      {!opened && <Notice tone="caution" text={t('claim.notOpened')} />}
    </>
  )
}
