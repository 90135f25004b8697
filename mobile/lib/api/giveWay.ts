import {queryClient} from './queryClient'

/** Resolves once no action of the driver's is under way. On a poor link a download would slow it. */
export function giveWay(): Promise<void> {
  return new Promise((resolve) => {
    const stop = queryClient.getMutationCache().subscribe(check)
    function check(): void {
      if (queryClient.isMutating()) return
      stop()
      resolve()
    }
    check()
  })
}
