import {StackActions, useNavigation, useRoute} from '@react-navigation/native'

/** Opens a payment. It takes the place of a form or an earlier try, so Back cannot buy again. */
export function useShowPayment(): (id: string) => void {
  const navigation = useNavigation()
  const isForm = useRoute().name === 'Purchase'
  return (id) =>
    isForm
      ? navigation.dispatch(StackActions.replace('Payment', {id}))
      : navigation.navigate('Payment', {id})
}
