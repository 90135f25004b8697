import {betterFix, type Locating} from '@roadside/core/help/fix'
import {useCallback, useRef, useState} from 'react'

import {useWhileVisible} from '@/hooks/useWhileVisible'
import {locator} from '@/lib/device/location'

const SEARCH_PATIENCE_MS = 15_000

/** Follows the phone's position while the screen is visible. `retry` asks and searches anew. */
export function useLocating(): Locating & {retry: () => void} {
  const [locating, setLocating] = useState<Locating>({access: null, fix: null, overdue: false})
  const [round, setRound] = useState(0)
  const askedInRound = useRef(-1)

  useWhileVisible(
    useCallback(() => {
      const update = (change: Partial<Locating>): void =>
        setLocating((current) => ({...current, ...change}))
      // Android's permission dialog sends the app to the background and back, so asking on every
      // return would ask forever.
      const ask = askedInRound.current !== round
      askedInRound.current = round
      const patience = setTimeout(() => update({overdue: true}), SEARCH_PATIENCE_MS)
      const stop = locator.follow({
        ask,
        onAccess: (access) => update({access}),
        onFix: (fix) =>
          setLocating((current) => ({...current, fix: betterFix(current.fix, fix, Date.now())})),
        onFailure: () => update({overdue: true}),
      })
      return () => {
        clearTimeout(patience)
        stop()
      }
    }, [round])
  )

  const retry = useCallback(() => {
    setLocating((current) => ({...current, overdue: false}))
    setRound((last) => last + 1)
  }, [])
  return {...locating, retry}
}
