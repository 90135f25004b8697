import {useIsMutating} from '@tanstack/react-query'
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
  // The click that leaves a cell also saves it, and then there is nothing to ask.
  const isSaving = useIsMutating() > 0
  useEffect(() => {
    if (blocker.state !== 'blocked' || isSaving) return
    if (mayDiscard()) blocker.proceed()
    else blocker.reset()
  }, [blocker, isSaving])

  useEffect(() => {
    const ask = (event: Event): void => void (isAnyUnsaved() && event.preventDefault())
    addEventListener('beforeunload', ask)
    return () => removeEventListener('beforeunload', ask)
  }, [])
  return null
}
