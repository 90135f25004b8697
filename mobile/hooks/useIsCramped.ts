import {useWindowDimensions} from 'react-native'

import {COLUMN_WIDTH} from '@/styles/metrics'
import {useTextScale} from '@/styles/typography'

/** True on a phone narrower than 375 points, and on any phone once the text is enlarged enough. */
export function useIsCramped(): boolean {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH) / useTextScale() < 375
}
