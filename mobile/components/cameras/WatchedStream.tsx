import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react'

import {Stream} from '@/lib/device/Stream'

// The driver is promised the snapshot within 10 s, and drawing it takes a moment too.
const PATIENCE_MS = 9000
const LONGEST_STEP_SECONDS = 3

interface Props {
  url: string
  /** Called again and again while the picture moves. */
  onPlaying: () => void
  onFailure: () => void
}

/** A stream that also fails when it hangs or freezes, for which no player raises an error. */
export function WatchedStream({url, onPlaying, onFailure}: Props): ReactElement {
  const playhead = useRef(0)
  const restartWatch = useRef(() => {})
  const giveUp = useEffectEvent(onFailure)
  useEffect(() => {
    let timer = setTimeout(giveUp, PATIENCE_MS)
    restartWatch.current = () => {
      clearTimeout(timer)
      timer = setTimeout(giveUp, PATIENCE_MS)
    }
    return () => {
      clearTimeout(timer)
      restartWatch.current = () => {}
    }
  }, [])

  const onTime = (seconds: number): void => {
    const step = seconds - playhead.current
    playhead.current = seconds
    // Even with no picture, the playhead leaps to the live edge and slides back with the playlist.
    if (step > 0 && step < LONGEST_STEP_SECONDS) {
      restartWatch.current()
      onPlaying()
    }
  }
  return <Stream url={url} onTime={onTime} onFailure={onFailure} />
}
