import {MINUTE_MS} from '@roadside/core/calendar'
import {onlineManager} from '@tanstack/react-query'
import {useEffect, useState} from 'react'

import {useNow} from '@/hooks/useNow'
import {serverUrl} from '@/lib/api/client'
import {memoryStore} from '@/lib/storage/owners'

const PATIENCE_MS = 10_000

/** Counts the times that every picture and stream in view was to be tried again. */
export const useCameraRetries = memoryStore({owner: 'phone', empty: 0})
export const retryCameras = (): void => useCameraRetries.setState((count) => count + 1, true)

onlineManager.subscribe((isOnline) => isOnline && retryCameras())

interface SnapshotState {
  uri: string
  /** When the picture on screen arrived; the camera does not say when it was taken. */
  fetchedAt: number | null
  /** The newest request was refused, or has hung. */
  hasFailed: boolean
  onLoad: () => void
  onError: () => void
}

/** A picture that is asked for anew every minute, at Try again and when the connection returns. */
export function useSnapshot(address: string): SnapshotState {
  const minute = Math.floor(useNow(MINUTE_MS) / MINUTE_MS)
  const retries = useCameraRetries()
  // Images are cached by address, so each request has its own.
  const mark = retries ? `${minute}.${retries}` : minute
  const uri = `${serverUrl(address)}${address.includes('?') ? '&' : '?'}minute=${mark}`

  const [ended, setEnded] = useState<{uri: string; fetchedAt: number | null}>()
  const isWaiting = ended?.uri !== uri
  useEffect(() => {
    if (!isWaiting) return
    const timer = setTimeout(() => setEnded({uri, fetchedAt: null}), PATIENCE_MS)
    return () => clearTimeout(timer)
  }, [uri, isWaiting])

  const fetchedAt = ended?.fetchedAt ?? null
  return {
    uri,
    fetchedAt,
    hasFailed: !isWaiting && fetchedAt === null,
    onLoad: () => setEnded({uri, fetchedAt: Date.now()}),
    onError: () => setEnded({uri, fetchedAt: null}),
  }
}
