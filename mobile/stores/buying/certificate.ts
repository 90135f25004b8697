import type {Policy} from '@roadside/core/contract/policies'

import {exchange} from '@/lib/api/client'
import {pdfViewer} from '@/lib/device/pdf'
import {useUser} from '@/stores/account/session'

/** When the connection drops halfway, Android's fetch hands over the part that came, with no error. */
async function readWholePdf(answer: Response): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = new Uint8Array(await answer.arrayBuffer())
  if (!String.fromCharCode(...pdf.slice(-8)).includes('%%EOF')) throw new Error('A partial PDF')
  return pdf
}

/** The app fetches it and hands on the bytes: a link would have to carry the token. */
export async function showCertificate({id, userId, policyNumber}: Policy): Promise<void> {
  const pdf = await exchange(`/policies/${id}/certificate`, {}, readWholePdf)
  if (useUser.getState()?.id !== userId) return
  await pdfViewer.show(`${policyNumber}.pdf`, pdf)
}

/**
 * Removes shown certificates now, and whenever their owner's session ends, until the returned
 * function is called.
 */
export function discardCertificates(): () => void {
  const discard = (): void => {
    try {
      pdfViewer.discardAll()
    } catch {
      // A file that will not go must not keep the app, and so Help, from starting.
    }
  }
  discard()
  return useUser.subscribe((user, before) => user?.id !== before?.id && discard())
}
