import type {Office} from '@roadside/core/contract/documents'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Fact} from '@/components/ui/Fact'
import {IconSquare} from '@/components/ui/Icon'
import {Sheet} from '@/components/ui/Sheet'

export const OFFICE_LOOK = {icon: 'office-building-outline', tone: 'neutral'} as const

export function OfficeSheet({
  office,
  onClose,
}: {
  office: Office
  onClose: () => void
}): ReactElement {
  const {t} = useTranslation()
  return (
    <Sheet
      title={office.name}
      leading={<IconSquare name={OFFICE_LOOK.icon} tone={OFFICE_LOOK.tone} />}
      onClose={onClose}
      testID="office-sheet"
    >
      <Fact label={t('documents.address')} value={office.address} />
      <Fact label={t('documents.hours')} value={office.hours} />
    </Sheet>
  )
}
