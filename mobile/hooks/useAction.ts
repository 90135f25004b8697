import {useRef, useState} from 'react'

export interface ActionState {
  /** Ignored while an earlier one runs, so a double tap acts once. */
  run: (work: () => Promise<unknown>) => Promise<void>
  busy: boolean
  /** Why the last one failed, until the next starts. */
  failure: Error | null
  dismiss: () => void
}

/** A button's work with the server. */
export function useAction(): ActionState {
  const running = useRef(false)
  const [busy, setBusy] = useState(false)
  const [failure, setFailure] = useState<Error | null>(null)
  const dismiss = (): void => setFailure(null)
  async function run(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return
    running.current = true
    setBusy(true)
    dismiss()
    await work().catch(setFailure)
    running.current = false
    setBusy(false)
  }
  return {run, busy, failure, dismiss}
}
