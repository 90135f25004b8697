import {useCallback, useState} from 'react'
import type {LayoutChangeEvent, View} from 'react-native'

import type {Size} from './viewport'

interface Measuring {
  size: Size | undefined
  ref: (view: View | null) => void
  onLayout: (event: LayoutChangeEvent) => void
}

/** A view's size. It is read as the view mounts, since `onLayout` would cost an empty frame. */
export function useSize(): Measuring {
  const [size, setSize] = useState<Size>()
  const take = useCallback(({width, height}: Size) => {
    // A browser measures a hidden tab as empty.
    if (height > 0)
      setSize((last) => (last?.width === width && last.height === height ? last : {width, height}))
  }, [])
  return {
    size,
    ref: useCallback(
      (view) => void (view && take({width: view.offsetWidth, height: view.offsetHeight})),
      [take]
    ),
    onLayout: ({nativeEvent}) => take(nativeEvent.layout),
  }
}
