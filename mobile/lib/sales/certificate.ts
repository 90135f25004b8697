import type {Policy} from '@roadside/core/contract/policies'

import {exchange} from '@/lib/api/client'
import {pdfViewer} from '@/lib/device/pdf'
import {useUser} from '@/stores/session'

/** The app fetches it and hands on the bytes: a link would have to carry the token. */
export async function showCertificate({id, userId, policyNumber}: Policy): Promise<void> {
  const pdf = await exchange(`/policies/${id}/certificate`, {}, (answer) => answer.arrayBuffer())
  if (useUser.getState()?.id !== userId) return
  await pdfViewer.show(`${policyNumber}.pdf`, new Uint8Array(pdf))
}

/** Removes shown certificates now, and whenever their owner's session ends. Returns its stop. */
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
