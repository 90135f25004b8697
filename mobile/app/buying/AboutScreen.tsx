import type {ReactElement} from 'react'

import {Companies} from '@/components/buying/Companies'
import {Loaded} from '@/components/ui/Loaded'
import {Outcome} from '@/components/ui/Outcome'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Screen} from '@/components/ui/Screen'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {COMPANIES} from '@/lib/api/resources'

export function AboutScreen(): ReactElement {
  const t = useTranslate()
  const companies = useResource(COMPANIES)
  return (
    <Screen onPull={companies.refresh}>
      <Loaded resource={companies}>
        {(named) =>
          named.length === 0 ? (
            <Outcome
              icon="office-building-outline"
              tone="neutral"
              title={t('insurance.noCompanies')}
            />
          ) : (
            <Companies purpose="insurance" />
          )
        }
      </Loaded>
      <SampleNotice />
    </Screen>
  )
}
