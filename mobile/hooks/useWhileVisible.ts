import {useFocusEffect} from '@react-navigation/native'
import {useCallback} from 'react'
import {AppState} from 'react-native'

/**
 * Runs `start` while the screen is in view and the app is in the foreground, and what it returns
 * when either ends. `start` must keep its identity between renders.
 */
export function useWhileVisible(start: () => () => void): void {
  useFocusEffect(
    useCallback(() => {
      let stop = AppState.currentState === 'background' ? null : start()
      const listener = AppState.addEventListener('change', (state) => {
        if (state === 'active') stop ??= start()
        if (state === 'background') {
          stop?.()
          stop = null
        }
      })
      return () => {
        listener.remove()
        stop?.()
      }
    }, [start])
  )
}
