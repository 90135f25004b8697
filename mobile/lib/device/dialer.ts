import {openLink} from './link'

/** False on a device that cannot call, so always show the number as well. */
export const dial = (number: string): Promise<boolean> => openLink(`tel:${number}`)
