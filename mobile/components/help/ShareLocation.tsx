import {formatDegrees, formatPosition, type Position} from '@roadside/core/position'
import {useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {Notice} from '@/components/ui/Notice'
import {shareText, type ShareResult} from '@/lib/device/share'

interface Props {
  position: Position | null
  place: string
}

export function ShareLocation({position, place}: Props): ReactElement | null {
  const {t} = useTranslation()
  const [result, setResult] = useState<ShareResult | null>(null)
  const lines = [
    place,
    position && formatPosition(position),
    position &&
      `https://www.google.com/maps?q=${formatDegrees(position.lat)},${formatDegrees(position.lon)}`,
  ].filter(Boolean)
  if (lines.length === 0) return null
  return (
    <>
      <Button
        label={t('history.share')}
        icon="share-variant-outline"
        look="outlined"
        onPress={() => void shareText(lines.join('\n')).then(setResult)}
        testID="help-share"
      />
      {result === 'copied' && <Notice tone="good" icon="check" text={t('history.shareCopied')} />}
      {result === 'failed' && <Notice tone="danger" text={t('history.shareFailed')} />}
    </>
  )
}
