const actual = jest.requireActual('zustand')
const stores = []

/** The real zustand, keeping a list of its stores so that a test can kill the app. */
export const zustand = {
  ...actual,
  create(initialise) {
    const store = actual.create(initialise)
    stores.push(store)
    return store
  },
}

export function wipeMemory() {
  for (const store of stores) store.setState(store.getInitialState(), true)
}

/** Writes what the app holds now, as the next change to each record would. */
export const saveEveryRecord = () =>
  Promise.all(stores.map((store) => store.save?.(store.getState())))
