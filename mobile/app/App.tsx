import {QueryClientProvider} from '@tanstack/react-query'
import {useEffect, useState, type ReactElement} from 'react'
// eslint-disable-next-line no-restricted-imports -- the one place that follows the language
import {useTranslation} from 'react-i18next'
import {StyleSheet, useColorScheme, View} from 'react-native'
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context'

import {Afterwards} from '@/components/ui/Afterwards'
import {ICON_FONT_FILE} from '@/components/ui/Icon'
import {TranslateContext} from '@/hooks/useTranslate'
import {queryClient} from '@/lib/api/queryClient'
import {useFonts} from '@/lib/device/fonts'
import {StatusBar} from '@/lib/device/shell'
import {i18n} from '@/lib/i18n'
import {openStorage} from '@/lib/storage/records'
import {COLUMN_WIDTH} from '@/styles/metrics'
import {PALETTES} from '@/styles/palette'
import {PaletteContext} from '@/styles/theme'
import {FONT_FILES} from '@/styles/typography'

import {connectApp, startBackgroundWork} from './backgroundWork'
import {CrashGuard} from './CrashGuard'
import {Navigation} from './navigation/Navigation'

function BackgroundWork(): null {
  useEffect(() => startBackgroundWork(), [])
  return null
}

export function App(): ReactElement {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light
  const {t} = useTranslation(undefined, {i18n})
  const [fontsLoaded, fontError] = useFonts({...FONT_FILES, ...ICON_FONT_FILE})
  const [storageOpen, setStorageOpen] = useState(false)
  useEffect(() => {
    const started = openStorage().then(() => {
      const stop = connectApp()
      setStorageOpen(true)
      return stop
    })
    return () => void started.then((stop) => stop())
  }, [])

  // A phone does not redraw text when its font arrives. The web page declares them all beforehand.
  const fontsSettled = fontsLoaded || fontError !== null
  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={[styles.window, {backgroundColor: palette.well}]}
    >
      <StatusBar style="auto" />
      {storageOpen && fontsSettled && (
        <View style={[styles.column, {backgroundColor: palette.page}]}>
          <PaletteContext value={palette}>
            <TranslateContext value={t}>
              <QueryClientProvider client={queryClient}>
                <CrashGuard>
                  <Navigation />
                </CrashGuard>
              </QueryClientProvider>
            </TranslateContext>
          </PaletteContext>
          <Afterwards>
            <BackgroundWork />
          </Afterwards>
        </View>
      )}
    </SafeAreaProvider>
  )
}

const styles = StyleSheet.create({
  window: {alignItems: 'center'},
  column: {flex: 1, width: '100%', maxWidth: COLUMN_WIDTH},
})
