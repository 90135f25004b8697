import {companyDetails, ROLE_NAMES} from '@roadside/core/companies'
import type {Policy} from '@roadside/core/contract/policies'
import {inLanguage} from '@roadside/core/language'
import type {ReactElement} from 'react'

import {Card} from '@/components/ui/Card'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useCompanies} from '@/hooks/buying/useCompanies'
import {useLanguageStore} from '@/stores/settings/language'
import {SPACE} from '@/styles/metrics'

/** Who stands behind a purchase of that purpose, and how to reach them. */
export function Companies({
  purpose,
  policy,
}: {
  purpose: string
  policy?: Policy
}): ReactElement | null {
  const language = useLanguageStore()
  const companies = useCompanies(purpose, policy)
  if (companies.length === 0) return null
  return (
    <Card style={{gap: SPACE.lg}}>
      {companies.map((company) => (
        <Stack key={company.id} gap="none" testID={`company-${company.id}`}>
          <Text variant="caption" ink="soft">
            {inLanguage(ROLE_NAMES[company.id], language)}
          </Text>
          <Text variant="smallStrong">{company.name}</Text>
          <Text variant="small" ink="soft" selectable>
            {companyDetails(company)
              .map(([label, value]) => `${inLanguage(label, language)}: ${value}`)
              .join('\n')}
          </Text>
        </Stack>
      ))}
    </Card>
  )
}
