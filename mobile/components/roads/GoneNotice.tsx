import type {ReactElement} from 'react'

import {Notice} from '@/components/ui/Notice'
import {useTranslate} from '@/hooks/useTranslate'

/** For a link to an event that is no longer listed. */
export function GoneNotice({onClose}: {onClose: () => void}): ReactElement {
  const t = useTranslate()
  return <Notice text={t('roads.gone')} action={{label: t('common.close'), onPress: onClose}} />
}
