import type {ReactElement} from 'react'
import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native'

import {BUTTON_HEIGHT, CORNER, SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'
import {usePalette} from '@/styles/theme'

import {Icon, type IconName} from './Icon'
import {Text} from './Text'
import {Touchable} from './Touchable'

interface Props {
  label: string
  /** What a screen reader says, where several buttons share a label. */
  spokenLabel?: string
  onPress: () => void
  look?: 'filled' | 'outlined' | 'plain'
  tone?: Tone
  icon?: IconName
  /** Smaller, for an action inside a card or the header. */
  compact?: boolean
  busy?: boolean
  disabled?: boolean
  style?: StyleProp<ViewStyle>
  testID?: string
}

export function Button({
  label,
  spokenLabel = label,
  look = 'filled',
  tone = 'brand',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette()
  const {fill, onFill, text} = palette[tone]
  const color = look === 'filled' ? onFill : text
  return (
    <Touchable
      {...props}
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        !compact && styles.fullSize,
        look === 'filled' && {backgroundColor: fill},
        look === 'outlined' && {backgroundColor: palette.card, borderColor: text, borderWidth: 1},
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon name={icon} size={20} color={color} />}
      <Text variant={compact ? 'smallStrong' : 'strong'} centered style={{color, flexShrink: 1}}>
        {label}
      </Text>
    </Touchable>
  )
}

interface IconButtonProps {
  icon: IconName
  /** What a screen reader says. */
  label: string
  onPress: () => void
  tone?: Tone
  style?: StyleProp<ViewStyle>
  testID?: string
}

export function IconButton({icon, label, tone, style, ...props}: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={[styles.iconOnly, style]}>
      <Icon name={icon} ink={tone ?? 'strong'} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.control,
  },
  fullSize: {minHeight: BUTTON_HEIGHT},
  disabled: {opacity: 0.5},
  iconOnly: {alignItems: 'center'},
})
