import type {Camera} from '@roadside/core/contract/cameras'
import {useCallback, useState, type ReactElement} from 'react'
import {View} from 'react-native'

import {Badge} from '@/components/ui/Badge'
import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {retryCameras, useCameraRetries} from '@/hooks/cameras/useSnapshot'
import {useTranslate} from '@/hooks/useTranslate'
import {useWhileVisible} from '@/hooks/useWhileVisible'
import {serverUrl} from '@/lib/api/client'
import {canPlayStreams} from '@/lib/device/Stream'

import {WatchedStream} from './WatchedStream'
import {PICTURE_SHAPE, Snapshot} from './Snapshot'

const TONES = {connecting: 'neutral', live: 'good', offline: 'caution'} as const
type Status = keyof typeof TONES

/** Why the snapshot stands in for the stream, and the way to ask for both again. */
function Fallback({camera, reason}: {camera: Camera; reason: string}): ReactElement {
  const t = useTranslate()
  return (
    <>
      <Text ink="soft">{camera.snapshotUrl ? `${reason} ${t('cameras.refreshed')}` : reason}</Text>
      <Button
        label={t('common.retry')}
        icon="refresh"
        look="outlined"
        onPress={retryCameras}
        testID="camera-retry"
      />
    </>
  )
}

function LivePlayer({camera}: {camera: Camera}): ReactElement {
  const t = useTranslate()
  const opening = camera.online ? 'connecting' : 'offline'
  const [status, setStatus] = useState<Status>(opening)
  const [visible, setVisible] = useState(false)
  useWhileVisible(
    useCallback(() => {
      setVisible(true)
      setStatus(opening)
      return () => setVisible(false)
    }, [opening])
  )
  const retries = useCameraRetries()
  const [answered, setAnswered] = useState(retries)
  if (retries !== answered) {
    setAnswered(retries)
    if (status === 'offline') setStatus('connecting')
  }
  return (
    <>
      <Card style={{padding: 0}}>
        <View style={{aspectRatio: PICTURE_SHAPE}}>
          {visible && status !== 'offline' && (
            <WatchedStream
              key={camera.streamUrl}
              url={serverUrl(camera.streamUrl)}
              onPlaying={() => setStatus('live')}
              onFailure={() => setStatus('offline')}
            />
          )}
          {status !== 'live' && <Snapshot camera={camera} />}
        </View>
      </Card>
      <Stack gap="sm" align="flex-start" aria-live="polite">
        <Badge label={t(`cameras.${status}`)} tone={TONES[status]} testID="camera-status" />
      </Stack>
      {status === 'offline' && <Fallback camera={camera} reason={t('cameras.offlineText')} />}
    </>
  )
}

/** The stream while the screen is in view, and the snapshot until it plays or once it fails. */
export function CameraPlayer({camera}: {camera: Camera}): ReactElement {
  const t = useTranslate()
  if (canPlayStreams()) return <LivePlayer camera={camera} />
  return (
    <>
      <Card style={{padding: 0}}>
        <Snapshot camera={camera} />
      </Card>
      <Fallback camera={camera} reason={t('cameras.cannotPlay')} />
    </>
  )
}
