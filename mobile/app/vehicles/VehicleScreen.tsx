import {StackActions, useNavigation} from '@react-navigation/native'
import {useState, type ReactElement} from 'react'

import {VehicleForm} from '@/forms/vehicles/vehicle/VehicleForm'
import {useParams} from '@/lib/navigation/navigate'
import {useVehicles} from '@/stores/vehicles/vehicles'

/** Edits the vehicle with that id, and adds one for any other, such as `new`. */
export function VehicleScreen(): ReactElement {
  const navigation = useNavigation()
  const {id} = useParams<'Vehicle'>()
  const [vehicle] = useState(() => useVehicles.getState().find((saved) => saved.id === id))
  return (
    <VehicleForm
      vehicle={vehicle}
      onDone={() => navigation.dispatch(StackActions.popTo('Vehicles'))}
    />
  )
}
