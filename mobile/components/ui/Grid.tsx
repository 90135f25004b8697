import {Children, type ReactElement} from 'react'
import {View, type ViewProps} from 'react-native'

import {useTextScale} from '@/styles/typography'

import {Inline} from './Stack'

interface Props extends ViewProps {
  /** The narrowest a cell may be at the default text size. Larger text gets fewer columns. */
  cellWidth?: number
}

/** Cells that share each row equally; a short last row stretches. */
export function Grid({cellWidth = 138, children, ...props}: Props): ReactElement {
  const flexBasis = cellWidth * useTextScale()
  return (
    <Inline wrap align="stretch" {...props}>
      {Children.map(
        children,
        (child) => child && <View style={{flexBasis, flexGrow: 1, flexShrink: 1}}>{child}</View>
      )}
    </Inline>
  )
}
