import {useEventListener} from 'expo'
import {useVideoPlayer, VideoView} from 'expo-video'
import type {ReactElement} from 'react'
import {StyleSheet} from 'react-native'

import type {StreamProps} from './streamTypes'

export const canPlayStreams = (): boolean => true

export function Stream({url, onTime, onFailure}: StreamProps): ReactElement {
  // Named as HLS, because Android otherwise goes by the address's extension.
  const player = useVideoPlayer({uri: url, contentType: 'hls'}, (created) => {
    created.muted = true
    // By default iOS would stop the driver's music.
    created.audioMixingMode = 'mixWithOthers'
    created.timeUpdateEventInterval = 0.5
    created.play()
  })
  useEventListener(player, 'timeUpdate', ({currentTime}) => onTime(currentTime))
  useEventListener(player, 'statusChange', ({status}) => {
    if (status === 'error') onFailure()
  })
  return <VideoView player={player} nativeControls={false} style={StyleSheet.absoluteFill} />
}
