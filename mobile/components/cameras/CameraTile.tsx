import {useNavigation} from '@react-navigation/native'
import type {Camera} from '@roadside/core/contract/cameras'
import {memo, type ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import {Afterwards} from '@/components/ui/Afterwards'
import {Badge} from '@/components/ui/Badge'
import {Card} from '@/components/ui/Card'
import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'
import {usePalette} from '@/styles/theme'

import {PICTURE_SHAPE, Snapshot} from './Snapshot'

export const CameraTile = memo(function CameraTile({camera}: {camera: Camera}): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  return (
    <Card
      onPress={() => navigation.navigate('Camera', {id: camera.id})}
      style={styles.tile}
      testID={`camera-${camera.id}`}
    >
      <View aria-hidden style={{aspectRatio: PICTURE_SHAPE, backgroundColor: usePalette().well}}>
        <Afterwards>
          <Snapshot camera={camera} />
        </Afterwards>
      </View>
      <Text variant="smallStrong" style={styles.name}>
        {camera.name}
      </Text>
      {!camera.online && (
        <View style={styles.corner}>
          <Badge label={t('cameras.offline')} tone="caution" />
        </View>
      )}
    </Card>
  )
})

const styles = StyleSheet.create({
  tile: {flexGrow: 1, justifyContent: 'flex-start', padding: 0, gap: 0},
  name: {paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm},
  corner: {position: 'absolute', top: SPACE.sm, left: SPACE.sm},
})
