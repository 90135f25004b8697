import type {ReactElement} from 'react'

import {Grid} from '@/components/ui/Grid'
import type {Home} from '@/hooks/home/useHome'
import {useIsCramped} from '@/hooks/useIsCramped'
import {useTranslate} from '@/hooks/useTranslate'
import {useTextScale} from '@/styles/typography'

import {Tile, type TileScreen} from './Tile'

const TILES = [
  {screen: 'Map', icon: 'map-outline', tone: 'brand'},
  {screen: 'Cameras', icon: 'cctv', tone: 'navy'},
  {screen: 'Parking', icon: 'parking', tone: 'note'},
  {screen: 'Insurance', icon: 'shield-car', tone: 'good'},
  {screen: 'Membership', icon: 'card-account-details-outline', tone: 'gold'},
  {screen: 'Documents', icon: 'file-document-outline', tone: 'neutral'},
  {screen: 'Info', icon: 'boom-gate-outline', tone: 'brand'},
] as const

const NEXT_STEP = {
  guest: 'join',
  active: 'memberCard',
  expiring: 'renew',
  expired: 'renew',
} as const

export function Tiles({home}: {home: Home}): ReactElement {
  const t = useTranslate()
  const isCramped = useIsCramped()
  // With much larger text the grid has one column, and so room again.
  const stacked = useTextScale() < 1.3 && isCramped
  const {road, cameras, policyCounts, standing} = home
  const {valid = 0, upcoming = 0} = policyCounts ?? {}
  const online = cameras?.filter((camera) => camera.online).length ?? 0
  const closures = road.data?.closures
  const live: Partial<Record<TileScreen, string | 0>> = {
    Map: closures && t('home.closures', {count: closures}),
    Cameras: cameras?.length && t('home.camerasOnline', {online, total: cameras.length}),
    Insurance: valid
      ? t('home.validPolicies', {count: valid})
      : upcoming && t('home.upcomingPolicies', {count: upcoming}),
    Membership: standing && t(`home.${NEXT_STEP[standing.kind]}`),
  }
  return (
    <Grid cellWidth={stacked ? 138 : 160}>
      {TILES.map(({screen, ...look}) => (
        <Tile
          key={screen}
          screen={screen}
          {...look}
          caption={live[screen] || t(`home.${screen}Caption`)}
          stacked={stacked && screen !== 'Info'}
        />
      ))}
    </Grid>
  )
}
