import {useEffect, useRef, type ReactElement} from 'react'

import type {StreamProps} from './streamTypes'

const FILL = {position: 'absolute', width: '100%', height: '100%'} as const

export const canPlayStreams = (): boolean =>
  document.createElement('video').canPlayType('application/vnd.apple.mpegurl') !== ''

export function Stream({url, onTime, onFailure}: StreamProps): ReactElement {
  const element = useRef<HTMLVideoElement>(null)
  useEffect(() => {
    const video = element.current
    if (!video) return
    video.src = url
    // A stream that does not start is caught by its error event or by the watchdog.
    video.play().catch(() => {})
    // Taking the element out of the page would only pause it, and it would go on downloading.
    return () => {
      video.removeAttribute('src')
      video.load()
    }
  }, [url])
  return (
    <video
      ref={element}
      muted
      playsInline
      onTimeUpdate={({currentTarget}) => onTime(currentTarget.currentTime)}
      onError={onFailure}
      style={FILL}
    />
  )
}
