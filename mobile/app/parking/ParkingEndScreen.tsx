import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {NotFound} from '@/components/ui/NotFound'
import {Screen} from '@/components/ui/Screen'
import {EndForm} from '@/forms/parking/end/EndForm'
import {useParams} from '@/lib/navigation/navigate'
import {useParkingSessions} from '@/stores/parking/sessions'

export function ParkingEndScreen(): ReactElement {
  const navigation = useNavigation()
  const {id} = useParams<'ParkingEnd'>()
  const session = useParkingSessions((sessions) => sessions.find((held) => held.id === id))
  if (session) return <EndForm session={session} onSaved={navigation.goBack} />
  return (
    <Screen>
      <NotFound />
    </Screen>
  )
}
