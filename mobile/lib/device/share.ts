import * as Clipboard from 'expo-clipboard'
import {Share} from 'react-native'

export const copyText = (text: string): Promise<boolean> =>
  Clipboard.setStringAsync(text).catch(() => false)

export type ShareResult = 'shared' | 'copied' | 'failed'

/** Opens the share sheet, or copies the text where there is none, as in a desktop browser. */
export async function shareText(message: string): Promise<ShareResult> {
  try {
    await Share.share({message})
    return 'shared'
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'shared'
    return (await copyText(message)) ? 'copied' : 'failed'
  }
}
