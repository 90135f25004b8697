import type {ReactElement} from 'react'

import {IconButton} from '@/components/ui/Button'
import {Stack} from '@/components/ui/Stack'
import {useTranslate} from '@/hooks/useTranslate'
import {CORNER, SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'

interface Props {
  onZoom: (levels: number) => void
  onReset: () => void
}

export function MapControls({onZoom, onReset}: Props): ReactElement {
  const t = useTranslate()
  const styles = useStyles()
  return (
    <Stack gap="sm" style={styles.controls}>
      <IconButton
        icon="plus"
        label={t('roads.zoomIn')}
        onPress={() => onZoom(1)}
        style={styles.round}
      />
      <IconButton
        icon="minus"
        label={t('roads.zoomOut')}
        onPress={() => onZoom(-1)}
        style={styles.round}
      />
      <IconButton
        icon="fit-to-screen-outline"
        label={t('roads.wholeCountry')}
        onPress={onReset}
        style={styles.round}
      />
    </Stack>
  )
}

const useStyles = themedStyles((palette) => ({
  // The north-east is Romania in the first view, so the buttons cover no marker.
  controls: {position: 'absolute', top: SPACE.md, right: SPACE.md, pointerEvents: 'box-none'},
  round: {
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: palette.map.border,
    backgroundColor: palette.card,
  },
}))
