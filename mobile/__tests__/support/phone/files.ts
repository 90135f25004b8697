export const files = {
  /** The bytes of each file, by address. */
  kept: new Map(),
  /** What the share sheet was given, as it stood at that moment. */
  shared: [],
}

const folders = new Set()

class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}${name}/`
  }
  get exists() {
    return folders.has(this.uri)
  }
  create() {
    if (this.exists) throw new Error('The directory already exists')
    folders.add(this.uri)
  }
  delete() {
    if (!folders.delete(this.uri)) throw new Error('The directory does not exist')
    for (const uri of files.kept.keys()) if (uri.startsWith(this.uri)) files.kept.delete(uri)
  }
}

class File {
  constructor(folder, name) {
    Object.assign(this, {folder, uri: folder.uri + name})
  }
  write(bytes) {
    if (!this.folder.exists) throw new Error('The directory does not exist')
    files.kept.set(this.uri, Buffer.from(bytes))
  }
}

export const fileSystem = {Directory, File, Paths: {cache: {uri: 'file:///cache/'}}}
export const sharing = {
  shareAsync: async (uri) => void files.shared.push({uri, bytes: files.kept.get(uri)}),
}
