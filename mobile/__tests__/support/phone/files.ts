import {Platform} from 'react-native'

const folders = new Set()

export const files = {
  /** The bytes of each file, by address. */
  kept: new Map(),
  /** What the share sheet was given, as it stood at that moment. */
  shared: [],
  /** The same for Android's viewer. */
  viewed: [],
  hasViewer: true,
  reset() {
    folders.clear()
    Object.assign(files, {kept: new Map(), shared: [], viewed: [], hasViewer: true})
  },
}

class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}${name}/`
  }
  get exists() {
    return folders.has(this.uri)
  }
  create({idempotent} = {}) {
    if (this.exists && !idempotent) throw new Error('The directory already exists')
    folders.add(this.uri)
  }
  list() {
    if (!this.exists) throw new Error('The directory does not exist')
    const inside = [...files.kept.keys()].filter((uri) => uri.startsWith(this.uri))
    return inside.map((uri) => new File(this, uri.slice(this.uri.length)))
  }
  delete() {
    for (const file of this.list()) file.delete()
    folders.delete(this.uri)
  }
}

class File {
  constructor(folder, name) {
    const uri = folder.uri + name
    Object.assign(this, {folder, name, uri, contentUri: uri.replace('file:', 'content:')})
  }
  get exists() {
    return files.kept.has(this.uri)
  }
  write(bytes) {
    if (!this.folder.exists) throw new Error('The directory does not exist')
    files.kept.set(this.uri, Buffer.from(bytes))
  }
  async bytes() {
    return new Uint8Array(files.kept.get(this.uri))
  }
  delete() {
    if (!files.kept.delete(this.uri)) throw new Error('The file does not exist')
  }
}

export const fileSystem = {Directory, File, Paths: {document: {uri: 'file:///documents/'}}}
export const sharing = {
  shareAsync: async (uri) => void files.shared.push({uri, bytes: files.kept.get(uri)}),
}
export const intentLauncher = {
  async startActivityAsync(action, {data, flags}) {
    if (Platform.OS !== 'android' || !files.hasViewer) throw new Error(`No activity for ${action}`)
    const mayRead = data.startsWith('content:') && flags & 1
    files.viewed.push({
      uri: data,
      bytes: mayRead && files.kept.get(data.replace('content:', 'file:')),
    })
  },
}
