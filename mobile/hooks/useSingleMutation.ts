import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query'
import {useId} from 'react'

/** `useMutation` for a button. A second tap can land before `isPending` is drawn, and is ignored. */
export function useSingleMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>
): UseMutationResult<Data, Error, Variables> {
  const client = useQueryClient()
  const mutationKey = [useId()]
  const mutation = useMutation({...options, mutationKey})
  return {
    ...mutation,
    mutate(...call) {
      if (!client.isMutating({mutationKey})) mutation.mutate(...call)
    },
  }
}
