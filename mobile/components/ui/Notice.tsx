import {memo, type ReactElement} from 'react'
import {StyleSheet} from 'react-native'

import {CORNER, SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'
import {usePalette} from '@/styles/theme'

import {Button} from './Button'
import {Icon, type IconName} from './Icon'
import {Inline} from './Stack'
import {Text} from './Text'

export interface Action {
  label: string
  onPress: () => void
  testID?: string
}

interface Props {
  text: string
  tone?: Tone
  icon?: IconName
  action?: Action
  testID?: string
}

/** A tinted sentence. Errors and warnings are announced. */
export const Notice = memo(function Notice({
  text,
  tone = 'note',
  icon,
  action,
  testID,
}: Props): ReactElement {
  const urgent = tone === 'danger' || tone === 'caution'
  return (
    <Inline
      wrap
      gap="none"
      testID={testID}
      style={[styles.notice, {backgroundColor: usePalette()[tone].tint}]}
    >
      <Inline align="flex-start" style={styles.message}>
        <Icon
          name={icon ?? (urgent ? 'alert-circle-outline' : 'information-outline')}
          size={20}
          ink={tone}
        />
        <Text role={urgent ? 'alert' : undefined} variant="small" ink={tone} fill>
          {text}
        </Text>
      </Inline>
      {action && <Button {...action} look="plain" tone={tone} compact />}
    </Inline>
  )
})

const styles = StyleSheet.create({
  notice: {borderRadius: CORNER.control, justifyContent: 'flex-end'},
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + 2,
  },
})
