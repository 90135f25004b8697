import type {PdfViewer} from './types'

const addresses: string[] = []

/** Shown from memory, not downloaded, so that a shared computer keeps no copy. */
export const pdfViewer: PdfViewer = {
  async show(fileName, bytes) {
    const address = URL.createObjectURL(new File([bytes], fileName, {type: 'application/pdf'}))
    addresses.push(address)
    // Safari takes a tab that opens after a request for a popup, and blocks it.
    if (window.open(address, '_blank') === null) window.location.assign(address)
  },
  discardAll() {
    for (const address of addresses.splice(0)) URL.revokeObjectURL(address)
  },
}
