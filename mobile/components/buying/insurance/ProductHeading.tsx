import type {InsuranceProduct} from '@roadside/core/contract/insuranceProducts'
import type {ReactElement} from 'react'

import {IconSquare} from '@/components/ui/Icon'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'

import {categoryLook, durationKey, kindOf} from './categories'

export function ProductHeading({product}: {product: InsuranceProduct}): ReactElement {
  const t = useTranslate()
  const {name, category} = product
  return (
    <Inline gap="md">
      <IconSquare {...categoryLook(category)} />
      <Stack gap="none" fill>
        <Text variant="strong">{name}</Text>
        <Text variant="small" ink="soft">
          {t(`insurance.${kindOf(category)}`)} · {t(durationKey(category))}
        </Text>
      </Stack>
    </Inline>
  )
}
