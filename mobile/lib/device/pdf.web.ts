import type {PdfFiles} from './types'

const CACHE = 'certificates'
const addresses: string[] = []

const cache = async (): Promise<Cache> => caches.open(CACHE)
const keyOf = (name: string): string => `/${encodeURIComponent(name)}`

/** Kept in the site's own storage and shown from memory, so that no download outlasts sign-out. */
export const pdfFiles: PdfFiles = {
  async names() {
    const kept = await (await cache()).keys()
    return kept.map(({url}) => decodeURIComponent(new URL(url).pathname.slice(1)))
  },
  keep: async (name, bytes) => (await cache()).put(keyOf(name), new Response(bytes)),
  async read(name) {
    const kept = await (await cache()).match(keyOf(name))
    return kept && new Uint8Array(await kept.arrayBuffer())
  },
  discard: async (name) => void (await (await cache()).delete(keyOf(name))),
  async discardAll() {
    for (const address of addresses.splice(0)) URL.revokeObjectURL(address)
    await caches.delete(CACHE)
  },
  async open(name, bytes) {
    const address = URL.createObjectURL(new File([bytes], name, {type: 'application/pdf'}))
    addresses.push(address)
    // Safari takes a tab that opens after a request for a popup, and blocks it.
    if (window.open(address, '_blank') === null) window.location.assign(address)
  },
  share: null,
}
