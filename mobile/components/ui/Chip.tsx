import type {ReactElement, ReactNode} from 'react'
import type {StyleProp, ViewStyle} from 'react-native'

import {CORNER, SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'
import type {TextVariant} from '@/styles/typography'

import {Icon, type IconName} from './Icon'
import {Stack} from './Stack'
import {Text} from './Text'
import {Touchable} from './Touchable'

interface Props {
  label: string
  onPress: () => void
  /** A radio or a tab is one of a set, a checkbox toggles alone, and a button only acts. */
  role?: 'radio' | 'tab' | 'checkbox' | 'button'
  chosen?: boolean
  icon?: IconName
  /** Stands before the words, in place of an icon. */
  leading?: ReactNode
  /** A second line, such as a price. */
  detail?: string
  variant?: TextVariant
  detailVariant?: TextVariant
  style?: StyleProp<ViewStyle>
  testID?: string
}

export function Chip({
  label,
  role = 'radio',
  chosen = false,
  icon,
  leading,
  detail,
  variant = 'smallStrong',
  detailVariant = 'caption',
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles()
  const ink = chosen ? 'brand' : 'strong'
  const title = (
    <Text variant={variant} ink={ink} centered style={!detail && styles.words}>
      {label}
    </Text>
  )
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'radio' || role === 'checkbox' ? chosen : undefined}
      aria-selected={role === 'tab' ? chosen : undefined}
      style={[styles.chip, chosen && styles.chosen, style]}
    >
      {icon ? <Icon name={icon} size={22} ink={ink} /> : leading}
      {detail ? (
        <Stack gap="none" align={icon ? 'flex-start' : 'center'} style={styles.words}>
          {title}
          <Text variant={detailVariant} ink={chosen ? 'brand' : 'soft'} centered>
            {detail}
          </Text>
        </Stack>
      ) : (
        title
      )}
    </Touchable>
  )
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  // The thicker line marks the choice without colour, and takes its room from the padding.
  chosen: {
    paddingHorizontal: SPACE.md - 1,
    paddingVertical: SPACE.xs - 1,
    borderWidth: 2,
    borderColor: palette.brand.text,
    backgroundColor: palette.brand.tint,
  },
  words: {flexShrink: 1},
}))
