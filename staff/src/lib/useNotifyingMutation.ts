import type {Bilingual} from '@roadside/core/language'
import {useMutation, useQueryClient, type UseMutationResult} from '@tanstack/react-query'
import {useNotify} from 'react-admin'

import {say} from './language'

/** Says how a change went, and then reads whatever is on the screen again. */
export function useNotifyingMutation<Input = void, Answer = unknown>(
  mutationFn: (input: Input) => Promise<Answer>,
  done?: Bilingual | ((answer: Answer) => Bilingual)
): UseMutationResult<Answer, Error, Input> {
  const notify = useNotify()
  const queries = useQueryClient()
  return useMutation({
    mutationFn,
    onSuccess(answer) {
      if (done) notify(say(typeof done === 'function' ? done(answer) : done), {type: 'success'})
    },
    onError: (error) => notify(error.message, {type: 'error', autoHideDuration: 10_000}),
    // Not awaited: the screen that asked may be about to leave, and its record may be gone.
    onSettled: () =>
      void queries.invalidateQueries({predicate: ({queryKey}) => queryKey[0] !== 'auth'}),
  })
}
