import {useRoute, type RouteProp} from '@react-navigation/native'
import {useState, type ReactElement, type ReactNode, type Ref} from 'react'
import {KeyboardAvoidingView, RefreshControl, ScrollView, View} from 'react-native'

import {useTranslate} from '@/hooks/useTranslate'
import type {Routes} from '@/lib/navigation/routes'
import {useSaveFailed} from '@/lib/storage/records'
import {SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'

import {AdBanner} from './AdBanner'
import {Header} from './Header'
import {Notice} from './Notice'

interface Props {
  /** Defaults to the route's name in translations/screens. */
  title?: string
  headerAccessory?: ReactNode
  onClose?: () => void
  /** Pinned at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode
  /** False for a list or a map that fills the screen and scrolls by itself. */
  scrolls?: boolean
  scrollRef?: Ref<ScrollView>
  onPull?: () => Promise<unknown>
  children: ReactNode
}

/** The frame of every screen: header, body and pinned footer. */
export function Screen({
  title,
  headerAccessory,
  onClose,
  footer,
  scrolls = true,
  scrollRef,
  onPull,
  children,
}: Props): ReactElement {
  const t = useTranslate()
  const styles = useStyles()
  const route = useRoute<RouteProp<Routes>>()
  const saveFailed = useSaveFailed()
  const [pulling, setPulling] = useState(false)
  const pull = (): void => {
    setPulling(true)
    void onPull?.().finally(() => setPulling(false))
  }
  return (
    // Android is edge to edge and does not resize for the keyboard, so both systems need padding.
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.screen}>
      <Header
        title={title ?? t(`screens.${route.name}`)}
        accessory={headerAccessory}
        onClose={onClose}
      />
      {saveFailed && <Notice tone="danger" text={t('common.saveFailed')} />}
      {scrolls ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
          refreshControl={onPull && <RefreshControl refreshing={pulling} onRefresh={pull} />}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <AdBanner />
    </KeyboardAvoidingView>
  )
}

const useStyles = themedStyles((palette) => ({
  screen: {flex: 1, backgroundColor: palette.page},
  body: {padding: SPACE.lg, gap: SPACE.md},
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.card,
  },
}))
