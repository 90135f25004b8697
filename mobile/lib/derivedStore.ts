import {create, type StoreApi, type UseBoundStore} from 'zustand'

interface Source {
  subscribe: (listener: () => void) => unknown
}

/** A read-only store that follows others, and wakes its readers only when its content changes. */
export function derivedStore<Value>(
  sources: Source[],
  derive: () => Value
): UseBoundStore<Omit<StoreApi<Value>, 'setState'>> {
  const store = create<Value>(derive)
  const follow = (): void => {
    const value = derive()
    if (JSON.stringify(value) !== JSON.stringify(store.getState())) store.setState(value, true)
  }
  for (const source of sources) source.subscribe(follow)
  return store
}
