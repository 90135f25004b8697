import {once} from 'node:events'
import {connect, createServer, type Socket} from 'node:net'

/** Stands between a server and its database, and goes away and comes back as in a restart. */
export async function startRelay(databaseUrl: string) {
  const database = new URL(databaseUrl)
  const sockets = new Set<Socket>()
  const silent = new WeakSet<Socket>()
  let cutAt: string | undefined

  const relay = createServer((client) => {
    const upstream = connect(Number(database.port || 5432), database.hostname)
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(from.setNoDelay())
      from.on('data', (bytes) => {
        if (silent.has(from)) return
        if (cutAt && bytes.includes(cutAt)) from.destroy()
        else to.write(bytes)
      })
      from.on('error', () => {}).on('close', () => silent.has(from) || to.destroy())
    }
  })
  const listen = (port: number) => once(relay.listen(port, '127.0.0.1'), 'listening')
  await listen(0)
  const {port} = relay.address()

  return {
    url: Object.assign(new URL(databaseUrl), {host: `127.0.0.1:${port}`}).href,
    /** From now on, drops any connection that carries this text. */
    cutAt: (text?: string) => void (cutAt = text),
    /** The open connections carry nothing more and never close, as in a failover. New ones work. */
    silence: () => sockets.forEach((socket) => silent.add(socket)),
    down() {
      relay.close()
      for (const socket of sockets) socket.destroy()
    },
    up: () => listen(port),
  }
}
