import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Notice} from '@/components/ui/Notice'

/** For a link to an event that is no longer listed. */
export function GoneNotice({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation()
  return <Notice text={t('roads.gone')} action={{label: t('common.close'), onPress: onClose}} />
}
