import type {ReactElement} from 'react'
import {View} from 'react-native'

import {LaterPinned} from '@/app/navigation/laterScreen'
import {CallNotice} from '@/components/help/CallNotice'
import {HelpBlock} from '@/components/home/HelpBlock'
import {MembershipChip} from '@/components/home/MembershipChip'
import {NowCards} from '@/components/home/NowCards'
import {OnTheRoad} from '@/components/home/OnTheRoad'
import {Tiles} from '@/components/home/Tiles'
import {Afterwards} from '@/components/ui/Afterwards'
import {Screen} from '@/components/ui/Screen'
import {useCallCenter} from '@/hooks/help/useCallCenter'
import {useHome} from '@/hooks/home/useHome'
import {useOfflinePreparation} from '@/hooks/home/useOfflinePreparation'
import {useIsCramped} from '@/hooks/useIsCramped'
import {usePins} from '@/stores/home/pins'
import {SPACE} from '@/styles/metrics'

export function HomeScreen(): ReactElement {
  const home = useHome()
  const pins = usePins()
  const center = useCallCenter()
  // A longer chip could wrap a narrow header, and push Help down as the data arrives.
  const isCramped = useIsCramped()
  const chip = <MembershipChip standing={home.standing} />
  useOfflinePreparation()
  return (
    <Screen headerAccessory={!isCramped && chip} onPull={home.refresh}>
      <HelpBlock onCall={() => void center.call()} />
      <CallNotice center={center} />
      {isCramped && <View style={{marginVertical: -SPACE.md}}>{chip}</View>}
      <NowCards cards={home.cards} center={center} />
      <Tiles home={home} />
      <Afterwards>
        {pins.length > 0 && <LaterPinned home={home} pins={pins} />}
        <OnTheRoad home={home} />
      </Afterwards>
    </Screen>
  )
}
