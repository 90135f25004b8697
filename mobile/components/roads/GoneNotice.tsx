import type {ReactElement} from 'react'

import {IfTrulyGone, type Source} from '@/components/ui/IfTrulyGone'
import {Notice} from '@/components/ui/Notice'
import {useTranslate} from '@/hooks/useTranslate'

interface Props {
  from: Source
  onClose: () => void
}

/** For a link to an event that is no longer listed. */
export function GoneNotice({from, onClose}: Props): ReactElement {
  const t = useTranslate()
  return (
    <IfTrulyGone from={from}>
      <Notice text={t('roads.gone')} action={{label: t('common.close'), onPress: onClose}} />
    </IfTrulyGone>
  )
}
