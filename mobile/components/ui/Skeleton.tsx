import type {ReactElement} from 'react'
import {View} from 'react-native'

import {useTranslate} from '@/hooks/useTranslate'
import {CORNER} from '@/styles/metrics'
import {usePalette} from '@/styles/theme'

import {Stack} from './Stack'

interface Props {
  count?: number
  height?: number
}

export function Skeleton({count = 4, height = 72}: Props): ReactElement {
  const t = useTranslate()
  const block = {height, borderRadius: CORNER.card, backgroundColor: usePalette().well}
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} accessible>
      {Array.from({length: count}, (_, index) => (
        <View key={index} style={block} />
      ))}
    </Stack>
  )
}
