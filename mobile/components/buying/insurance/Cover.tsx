import type {InsuranceProduct} from '@roadside/core/contract/insuranceProducts'
import type {ReactElement} from 'react'

import {Bullet} from '@/components/ui/Bullet'
import {Card} from '@/components/ui/Card'
import {Section} from '@/components/ui/Section'
import {useTranslate} from '@/hooks/useTranslate'

interface Props {
  /** A product, or the policy that was sold from one. */
  of: Pick<InsuranceProduct, 'coverage' | 'exclusions'>
}

export function Cover({of: {coverage, exclusions}}: Props): ReactElement {
  const t = useTranslate()
  return (
    <>
      <Section title={t('insurance.coverage')}>
        <Card>
          {coverage.map((text) => (
            <Bullet key={text} text={text} />
          ))}
        </Card>
      </Section>
      {exclusions.length > 0 && (
        <Section title={t('insurance.exclusions')}>
          <Card>
            {exclusions.map((text) => (
              <Bullet key={text} text={text} icon="minus-circle-outline" ink="faint" />
            ))}
          </Card>
        </Section>
      )}
    </>
  )
}
