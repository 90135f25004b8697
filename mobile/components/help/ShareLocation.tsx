import type {HelpRequest} from '@roadside/core/contract/helpRequests'
import {staleAge} from '@roadside/core/help/fix'
import {fixOf} from '@roadside/core/help/request'
import {formatDegrees, formatPosition} from '@roadside/core/position'
import {useState, type ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Notice} from '@/components/ui/Notice'
import {useHelpWords, useWhereabouts} from '@/hooks/help/useHelpWords'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {shareText, type ShareResult} from '@/lib/device/share'

export function ShareLocation({request}: {request: HelpRequest}): ReactElement | null {
  const t = useTranslate()
  const format = useFormat()
  const words = useHelpWords()
  const [result, setResult] = useState<ShareResult | null>(null)
  const {place, fixedAt, sentAt} = request
  const fix = fixOf(request)
  const whereabouts = useWhereabouts(fix)
  if (!fix && !place) return null

  // Whoever gets this cannot see when the driver stood there, unless it says so.
  const share = async (): Promise<void> => {
    const age = fix && staleAge(fix, Date.now())
    const lines = [
      place,
      whereabouts,
      fix && formatPosition(fix),
      age && words.age(age),
      format.dayAndTime(fixedAt ?? sentAt),
      fix && `https://www.google.com/maps?q=${formatDegrees(fix.lat)},${formatDegrees(fix.lon)}`,
    ]
    setResult(await shareText(lines.filter(Boolean).join('\n')))
  }
  return (
    <>
      <Button
        label={t('history.share')}
        icon="share-variant-outline"
        look="outlined"
        onPress={() => void share()}
        testID="help-share"
      />
      {result === 'copied' && <Notice tone="good" icon="check" text={t('history.shareCopied')} />}
      {result === 'failed' && <Notice tone="danger" text={t('history.shareFailed')} />}
    </>
  )
}
