import type {ReactElement} from 'react'

import {useTranslate} from '@/hooks/useTranslate'
import {useConfig} from '@/stores/settings/config'

import {Notice} from './Notice'

/** Marks a screen's content as invented. It shows only against the demo server. */
export function SampleNotice(): ReactElement | null {
  const t = useTranslate()
  return useConfig().demo ? <Notice tone="gold" text={t('common.sampleContent')} /> : null
}
