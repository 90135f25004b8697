import {useQueryClient} from '@tanstack/react-query'
import {useEffect, useSyncExternalStore} from 'react'
import {useBlocker} from 'react-router-dom'

import {say} from './language'

const QUESTION = {
  sr: 'Оно што сте унели није сачувано. Да ли да се одбаци?',
  en: 'What you typed is not saved. Discard it?',
}

const holders = new Set<object>()
const listeners = new Set<() => void>()
const isAnyUnsaved = (): boolean => holders.size > 0

function announce(): void {
  for (const listener of listeners) listener()
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

/** While it is true, whatever would take the component off the screen asks first. */
export function useUnsaved(isUnsaved: boolean): void {
  useEffect(() => {
    if (!isUnsaved) return
    const holder = {}
    holders.add(holder)
    announce()
    return () => {
      holders.delete(holder)
      announce()
    }
  }, [isUnsaved])
}

export const useIsAnyUnsaved = (): boolean => useSyncExternalStore(subscribe, isAnyUnsaved)

/** Asks only if there is something to lose. */
export function mayDiscard(): boolean {
  if (isAnyUnsaved() && !confirm(say(QUESTION))) return false
  holders.clear()
  return true
}

/** Covers links, Back, and closing or reloading the tab. */
export function LeavingGuard(): null {
  const blocker = useBlocker(isAnyUnsaved)
  const client = useQueryClient()
  // The click that leaves a cell also saves it, and then there is nothing to ask. The client is
  // asked directly, since `useIsMutating` hears of that save only later.
  useEffect(() => {
    if (blocker.state !== 'blocked') return
    const {proceed, reset} = blocker
    function decide(): void {
      if (client.isMutating() > 0) return
      stop()
      if (mayDiscard()) proceed()
      else reset()
    }
    const stop = client.getMutationCache().subscribe(decide)
    decide()
    return stop
  }, [blocker, client])

  useEffect(() => {
    const ask = (event: Event): void => void (isAnyUnsaved() && event.preventDefault())
    addEventListener('beforeunload', ask)
    return () => removeEventListener('beforeunload', ask)
  }, [])
  return null
}
