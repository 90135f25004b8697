import type {Office} from '@roadside/core/contract/documents'
import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Fact} from '@/components/ui/Fact'
import {IconSquare} from '@/components/ui/Icon'
import type {SheetContent} from '@/components/ui/Sheet'
import {useTranslate} from '@/hooks/useTranslate'

export const OFFICE_LOOK = {icon: 'office-building-outline', tone: 'neutral'} as const

interface Props {
  office: Office
  onShowGuide: () => void
}

function OfficeDetails({office, onShowGuide}: Props): ReactElement {
  const t = useTranslate()
  return (
    <>
      <Fact label={t('documents.address')} value={office.address} />
      <Fact label={t('documents.hours')} value={office.hours} />
      <Button
        label={t('documents.backToGuide')}
        icon="arrow-left"
        look="outlined"
        onPress={onShowGuide}
        testID="office-guide"
      />
    </>
  )
}

export function officeSheet(props: Props): SheetContent {
  return {
    title: props.office.name,
    leading: <IconSquare name={OFFICE_LOOK.icon} tone={OFFICE_LOOK.tone} />,
    children: <OfficeDetails {...props} />,
    testID: 'office-sheet',
  }
}
