import {MINUTE_MS} from '@roadside/core/calendar'
import type {Camera} from '@roadside/core/contract/cameras'
import {useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'
import {StyleSheet} from 'react-native'

import {Icon} from '@/components/ui/Icon'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useNow} from '@/hooks/useNow'
import {serverUrl} from '@/lib/api/client'
import {Image} from '@/lib/device/image'
import {themedStyles} from '@/styles/theme'

export const PICTURE_SHAPE = 16 / 9

/** The camera's still picture, fetched anew every minute while it is in view. */
export function Snapshot({camera: {name, snapshotUrl}}: {camera: Camera}): ReactElement {
  const {t} = useTranslation()
  const styles = useStyles()
  // Images are cached by address, so each minute has its own.
  const minute = Math.floor(useNow(MINUTE_MS) / MINUTE_MS)
  const uri = `${serverUrl(snapshotUrl)}${snapshotUrl.includes('?') ? '&' : '?'}minute=${minute}`
  const [failedUri, setFailedUri] = useState<string | null>(null)
  return (
    <Stack gap="xs" align="center" style={styles.frame}>
      {uri === failedUri ? (
        <>
          <Icon name="camera-off-outline" />
          <Text variant="caption" ink="soft" testID="snapshot-missing">
            {t('cameras.noSnapshot')}
          </Text>
        </>
      ) : (
        <Image
          source={{uri}}
          accessible
          accessibilityLabel={t('cameras.snapshotOf', {name})}
          cachePolicy="memory"
          contentFit="contain"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
          testID="snapshot"
        />
      )}
    </Stack>
  )
}

const useStyles = themedStyles((palette) => ({
  frame: {aspectRatio: PICTURE_SHAPE, justifyContent: 'center', backgroundColor: palette.well},
}))
