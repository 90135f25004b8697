import type {ReactElement} from 'react'

import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {useIsCramped} from '@/hooks/useIsCramped'
import {useTranslate} from '@/hooks/useTranslate'
import {useTextScale} from '@/styles/typography'

/** The price and the time that it buys, for the footer above a button that pays. */
export function Total({priceRsd, period}: {priceRsd: number; period: string}): ReactElement {
  const t = useTranslate()
  const cramped = useIsCramped()
  // At large sizes a full footer would leave the form no room.
  const roomy = useTextScale() < 1.5
  return (
    <Inline spread wrap gap="none" aria-live="polite">
      <Stack gap="none" style={{maxWidth: '100%'}}>
        {roomy && <Text variant="smallStrong">{t('insurance.total')}</Text>}
        <Text variant="caption" ink="soft" testID="total-period">
          {period}
        </Text>
      </Stack>
      <Text variant={cramped ? 'figure' : 'figureLarge'} testID="total-price">
        {useFormat().money(priceRsd)}
      </Text>
    </Inline>
  )
}
