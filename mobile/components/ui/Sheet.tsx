import {useIsFocused} from '@react-navigation/native'
import {useEffect, useState, type ReactElement, type ReactNode} from 'react'
import {
  Animated,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type PanGesture,
} from 'react-native-gesture-handler'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {useTranslate} from '@/hooks/useTranslate'
import {COLUMN_WIDTH, CORNER, SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'
import {useTextScale} from '@/styles/typography'

import {IconButton} from './Button'
import {Inline} from './Stack'
import {Text} from './Text'

export interface SheetContent {
  title: string
  /** Stands before the title, unless large text needs the room. */
  leading?: ReactNode
  children: ReactNode
  testID?: string
}

interface Props extends SheetContent {
  onClose: () => void
}

const SLIDE_UP = {toValue: 0, duration: 200, useNativeDriver: Platform.OS !== 'web'}
const CLOSING_DRAG = 96
const CLOSING_SPEED = 800

/**
 * Details over the lower part of the screen; mount it to open. To show something else, change its
 * content: iOS can refuse a modal that replaces another.
 */
export function Sheet(props: Props): ReactElement | null {
  // A modal would stay over whatever a link or a notification opens next.
  if (!useIsFocused()) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <Panel {...props} />
    </Modal>
  )
}

function Panel({title, leading, onClose, children, testID}: Props): ReactElement {
  const t = useTranslate()
  const styles = useStyles()
  const isTextLarge = useTextScale() > 1.5
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg
  const [roomHeight, setRoomHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)
  const scrolls = contentHeight > roomHeight + 1

  const {height: windowHeight} = useWindowDimensions()
  const [drop] = useState(() => new Animated.Value(windowHeight / 2))
  useEffect(() => Animated.timing(drop, SLIDE_UP).start(), [drop])
  const dragDown = (): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetY(SPACE.sm)
      .onUpdate(({translationY}) => drop.setValue(Math.max(0, translationY)))
      .onEnd(({translationY, velocityY}) => {
        if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) onClose()
        else Animated.timing(drop, SLIDE_UP).start()
      })

  return (
    <GestureHandlerRootView style={styles.scrim}>
      {/* Hidden from keyboards and screen readers, which use the close button. */}
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        testID="sheet-scrim"
      />
      <Animated.View
        style={[styles.panel, {transform: [{translateY: drop}]}]}
        onAccessibilityEscape={onClose}
        testID={testID}
      >
        <GestureDetector gesture={dragDown()}>
          <View collapsable={false} testID="sheet-handle">
            <View style={styles.handle} />
            <Inline gap="md" style={styles.heading}>
              {!isTextLarge && leading}
              <Text
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={1.5}
                fill
                style={{minWidth: 0}}
              >
                {title}
              </Text>
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
                testID="sheet-close"
              />
            </Inline>
          </View>
        </GestureDetector>
        <GestureDetector
          gesture={dragDown().enabled(!scrolls)}
          touchAction={scrolls ? 'pan-y' : 'none'}
        >
          <View collapsable={false} style={styles.room}>
            <ScrollView
              scrollEnabled={scrolls}
              tabIndex={scrolls ? 0 : undefined}
              onLayout={({nativeEvent}) => setRoomHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_, height) => setContentHeight(height)}
              contentContainerStyle={[styles.body, {paddingBottom}]}
            >
              {children}
            </ScrollView>
          </View>
        </GestureDetector>
      </Animated.View>
    </GestureHandlerRootView>
  )
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: palette.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '85%',
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: palette.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: CORNER.pill,
    backgroundColor: palette.fieldOutline,
  },
  heading: {paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingVertical: SPACE.sm},
  room: {flexShrink: 1},
  body: {gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs},
}))
