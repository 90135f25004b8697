import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {findTowns} from '@roadside/core/parkingZones'
import {useState, type ReactElement} from 'react'

import {Chip} from '@/components/ui/Chip'
import {Loaded} from '@/components/ui/Loaded'
import {Row, RowList} from '@/components/ui/Row'
import {Inline} from '@/components/ui/Stack'
import {TextField} from '@/components/ui/TextField'
import type {ResourceState} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {OTHER_TOWN} from '@/stores/parking/sessions'

interface Props {
  catalogue: ResourceState<ParkingZone[]>
  onChoose: (cityKey: string) => void
}

function TownSearch({
  zones,
  onChoose,
}: {zones: ParkingZone[]} & Pick<Props, 'onChoose'>): ReactElement {
  const t = useTranslate()
  const [typed, setTyped] = useState('')
  const towns = findTowns(zones, typed)
  return (
    <>
      <TextField
        label={t('parking.findTown')}
        placeholder={t('parking.findTownExample')}
        hint={towns.length === 0 ? t('parking.noTown') : undefined}
        value={typed}
        onChangeText={setTyped}
        autoComplete="off"
        autoCorrect={false}
        maxLength={40}
        testID="parking-town-search"
      />
      <Inline wrap>
        {towns.map(({city, cityKey}) => (
          <Chip
            key={cityKey}
            role="button"
            label={city}
            onPress={() => onChoose(cityKey)}
            testID={`parking-town-${cityKey}`}
          />
        ))}
      </Inline>
    </>
  )
}

/** "Another town" stands outside the list, so it is there when the list never loaded. */
export function TownChoice({catalogue, onChoose}: Props): ReactElement {
  const t = useTranslate()
  return (
    <>
      <Loaded resource={catalogue}>
        {(zones) => <TownSearch zones={zones} onChoose={onChoose} />}
      </Loaded>
      <RowList>
        <Row
          icon="parking"
          tone="note"
          title={t('parking.otherTown')}
          caption={t('parking.otherTownHint')}
          onPress={() => onChoose(OTHER_TOWN)}
          testID="parking-other-town"
        />
      </RowList>
    </>
  )
}
