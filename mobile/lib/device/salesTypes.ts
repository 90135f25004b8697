import type {Checkout} from '@roadside/core/contract/payments'

export interface CardPageProps {
  checkout: Checkout
  /** The buyer is back in the app. What happened to the payment, only the server can say. */
  onLeave: () => void
}

export interface PdfViewer {
  show: (fileName: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>
  /** Removes every PDF that was shown. */
  discardAll: () => void
}
