import {Directory, File, Paths} from 'expo-file-system'
import {shareAsync} from 'expo-sharing'
import {Platform} from 'react-native'

import type {PdfViewer} from './types'

const folder = (): Directory => new Directory(Paths.cache, 'shared-pdf')

function discardAll(): void {
  if (folder().exists) folder().delete()
}

export const pdfViewer: PdfViewer = {
  async show(fileName, bytes) {
    discardAll()
    folder().create()
    const file = new File(folder(), fileName)
    file.write(bytes)
    await shareAsync(file.uri, {mimeType: 'application/pdf', UTI: 'com.adobe.pdf'})
    // On Android the chosen app may read the file after this, so it waits for the next discard.
    if (Platform.OS === 'ios') discardAll()
  },
  discardAll,
}
