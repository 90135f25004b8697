import {Directory, File, Paths} from 'expo-file-system'
import {startActivityAsync} from 'expo-intent-launcher'
import {shareAsync} from 'expo-sharing'
import {Platform} from 'react-native'

import type {PdfBytes, PdfFiles, ShowPdf} from './types'

const MIME_TYPE = 'application/pdf'
const GRANT_READ_URI_PERMISSION = 1

// Not the cache, which the system empties when space is short.
const folder = (): Directory => new Directory(Paths.document, 'certificates')
const fileNamed = (name: string): File => new File(folder(), name)

function write(name: string, bytes: PdfBytes): File {
  folder().create({idempotent: true})
  const file = fileNamed(name)
  file.write(bytes)
  return file
}

const share: ShowPdf = (name, bytes) =>
  shareAsync(write(name, bytes).uri, {mimeType: MIME_TYPE, UTI: 'com.adobe.pdf'})

/** Android's share sheet only sends. It is still the way out on a phone with no viewer. */
const view: ShowPdf = async (name, bytes) => {
  const intent = {
    data: write(name, bytes).contentUri,
    type: MIME_TYPE,
    flags: GRANT_READ_URI_PERMISSION,
  }
  await startActivityAsync('android.intent.action.VIEW', intent).catch(() => share(name, bytes))
}

export const pdfFiles: PdfFiles = {
  names: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({name}) => name)
      : [],
  keep: async (name, bytes) => void write(name, bytes),
  read: async (name) => (fileNamed(name).exists ? fileNamed(name).bytes() : undefined),
  discard: async (name) => fileNamed(name).delete(),
  async discardAll() {
    if (folder().exists) folder().delete()
  },
  ...(Platform.OS === 'android' ? {open: view, share} : {open: share, share: null}),
}
