const lastInLine = new Map<string, Promise<unknown>>()

/** Runs the tasks of one name one after another. In a browser that holds across its tabs. */
export async function exclusive<Result>(
  name: string,
  task: () => Promise<Result>
): Promise<Result> {
  // Phones and plain-http pages have no Web Locks.
  if (globalThis.navigator?.locks) return navigator.locks.request(name, task)
  const turn = (lastInLine.get(name) ?? Promise.resolve()).then(task, task)
  lastInLine.set(name, turn)
  return turn
}
