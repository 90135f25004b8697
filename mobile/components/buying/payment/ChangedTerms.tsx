import type {ShownCover} from '@roadside/core/contract/insuranceProducts'
import {coverChanges} from '@roadside/core/coverChanges'
import type {ReactElement} from 'react'

import {Terms} from '@/components/buying/insurance/Terms'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'

/** What differs between the terms that the buyer saw and those on sale, and then the whole text. */
export function ChangedTerms({
  seen,
  offered,
}: Record<'seen' | 'offered', ShownCover>): ReactElement {
  const t = useTranslate()
  const changes = coverChanges(seen, offered)
  return (
    <Stack testID="terms-changes">
      {changes.length === 0 && <Text variant="small">{t('payment.onlyTranslation')}</Text>}
      {changes.map(({part, removed, added}) => (
        <Stack key={part} gap="xs">
          <Text variant="label">{t(`insurance.${part}`)}</Text>
          {removed.map((line) => (
            <Text key={line} variant="small" ink="soft">
              {t(added.length > 0 ? 'payment.before' : 'payment.removed', {line})}
            </Text>
          ))}
          {added.map((line) => (
            <Text key={line} variant="smallStrong" ink="caution">
              {t(removed.length > 0 ? 'payment.now' : 'payment.added', {line})}
            </Text>
          ))}
        </Stack>
      ))}
      <Terms terms={offered.terms} withdrawalDays={offered.withdrawalDays} />
    </Stack>
  )
}
