import type {ReactElement} from 'react'
import {View} from 'react-native'

import {CORNER, SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'
import {usePalette} from '@/styles/theme'

import {Text} from './Text'

interface Props {
  label: string
  tone: Tone
  testID?: string
}

export function Badge({label, tone, testID}: Props): ReactElement {
  return (
    <View
      testID={testID}
      style={{
        maxWidth: '100%',
        paddingHorizontal: SPACE.sm + 2,
        paddingVertical: SPACE.xs,
        borderRadius: CORNER.card,
        backgroundColor: usePalette()[tone].tint,
      }}
    >
      <Text variant="captionStrong" ink={tone}>
        {label}
      </Text>
    </View>
  )
}
