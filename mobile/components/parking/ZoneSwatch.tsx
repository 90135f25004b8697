import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {zoneColours} from '@roadside/core/parkingZones'
import type {ReactElement} from 'react'
import {View} from 'react-native'

import {themedStyles} from '@/styles/theme'
import {ZONE_PAINTS} from '@/styles/zonePaints'

/** A band in the colour of the zone's signs. The name says the same, so a screen reader skips it. */
export function ZoneSwatch({zone}: {zone: ParkingZone}): ReactElement | null {
  const styles = useStyles()
  const colours = zoneColours(zone)
  if (colours.length === 0) return null
  return (
    <View aria-hidden style={styles.swatch}>
      {colours.map((colour) => (
        <View key={colour} style={{flex: 1, backgroundColor: ZONE_PAINTS[colour]}} />
      ))}
    </View>
  )
}

const useStyles = themedStyles((palette) => ({
  // The line keeps a white zone visible on a white card.
  swatch: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 9,
    borderRightWidth: 1,
    borderColor: palette.fieldOutline,
  },
}))
