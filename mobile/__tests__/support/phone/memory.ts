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

export const inMemory = () => stores.map((store) => store.getState())
