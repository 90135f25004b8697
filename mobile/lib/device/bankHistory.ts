/** On a phone the bank's pages stay in their web view, and leave no history behind. */
export const startAfterSkippingBankPages = (start: () => void): void => start()
