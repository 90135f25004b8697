import type {Camera} from '@roadside/core/contract/cameras'
import type {ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import {Icon, type IconName} from '@/components/ui/Icon'
import {Text} from '@/components/ui/Text'
import {useSnapshot} from '@/hooks/cameras/useSnapshot'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {Image} from '@/lib/device/image'
import {CORNER, SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'

export const PICTURE_SHAPE = 16 / 9

function Blank({icon, text, testID}: {icon: IconName; text: string; testID: string}): ReactElement {
  return (
    <View style={useStyles().blank}>
      <Icon name={icon} />
      <Text variant="caption" ink="soft" centered maxFontSizeMultiplier={1.5} testID={testID}>
        {text}
      </Text>
    </View>
  )
}

function Picture({name, address}: {name: string; address: string}): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const styles = useStyles()
  const {uri, fetchedAt, hasFailed, onLoad, onError} = useSnapshot(address)
  return (
    <>
      {/* It stays under the failure, so that a late picture is still shown. */}
      <Image
        source={{uri}}
        accessible={!hasFailed}
        accessibilityLabel={hasFailed ? '' : t('cameras.snapshotOf', {name})}
        cachePolicy="memory"
        contentFit="contain"
        // A browser would put off those below the fold, and they would pass for hung.
        loading="eager"
        onLoad={onLoad}
        onError={onError}
        style={StyleSheet.absoluteFill}
        testID="snapshot"
      />
      {hasFailed ? (
        <Blank icon="camera-off-outline" text={t('cameras.noSnapshot')} testID="snapshot-missing" />
      ) : fetchedAt === null ? (
        <Blank icon="cctv" text={t('common.loading')} testID="snapshot-loading" />
      ) : (
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.25}
          style={styles.time}
          testID="snapshot-time"
        >
          {t('cameras.fetched', {time: format.moment(fetchedAt)})}
        </Text>
      )}
    </>
  )
}

/** The camera's still picture with the time when it came, or the reason why there is none. */
export function Snapshot({camera: {name, snapshotUrl}}: {camera: Camera}): ReactElement {
  const t = useTranslate()
  return (
    <View style={useStyles().frame}>
      {snapshotUrl ? (
        <Picture key={snapshotUrl} name={name} address={snapshotUrl} />
      ) : (
        <Blank icon="cctv" text={t('cameras.liveOnly')} testID="snapshot-none" />
      )}
    </View>
  )
}

const useStyles = themedStyles((palette) => ({
  frame: {aspectRatio: PICTURE_SHAPE, backgroundColor: palette.well},
  blank: {
    position: 'absolute',
    inset: 0,
    gap: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.well,
  },
  time: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.xs,
    borderTopLeftRadius: CORNER.tag,
    backgroundColor: palette.card,
  },
}))
