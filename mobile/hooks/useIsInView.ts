import {useFocusEffect, useNavigation} from '@react-navigation/native'
import {startTransition, useCallback, useState} from 'react'

/** Like `useIsFocused`, but a screen that was left redraws only after the next one has shown. */
export function useIsInView(): boolean {
  const [isInView, setIsInView] = useState(useNavigation().isFocused)
  useFocusEffect(
    useCallback(() => {
      setIsInView(true)
      return () => startTransition(() => setIsInView(false))
    }, [])
  )
  return isInView
}
