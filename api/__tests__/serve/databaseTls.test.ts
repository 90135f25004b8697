import {execFileSync} from 'node:child_process'
import {once} from 'node:events'
import {mkdtempSync, readFileSync, rmSync} from 'node:fs'
import {connect, createServer} from 'node:net'
import {tmpdir} from 'node:os'
import {join} from 'node:path'
import {pipeline} from 'node:stream'
import {TLSSocket} from 'node:tls'

import {afterAll, beforeAll, describe, expect, test} from 'vitest'

import {openForCommand} from '../../src/db/postgres'
import {createPostgresDatabase, onPostgres} from '../support/database'

// Only Linux answers on these, which stand here for a database across a network.
const [REMOTE, MISNAMED] = ['127.0.0.2', '127.0.0.3']
const TLS_REQUEST = 80877103

describe.runIf(onPostgres && process.platform === 'linux')('a database across a network', () => {
  let database, folder, certificate
  const fronts = []

  beforeAll(async () => {
    database = await createPostgresDatabase()
    folder = mkdtempSync(join(tmpdir(), 'tls-'))
    certificate = join(folder, 'cert.pem')
    const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=database
      -addext subjectAltName=IP:${REMOTE} -keyout key.pem -out cert.pem`
    execFileSync('openssl', request.split(/\s+/), {cwd: folder, stdio: 'ignore'})
  })
  afterAll(async () => {
    for (const front of fronts) front.close()
    rmSync(folder, {recursive: true})
    await database.drop()
  })

  /** The database's URL through a front that answers PostgreSQL's request for TLS. */
  async function through(host: string, offersTls: boolean) {
    const {port, hostname} = new URL(database.url)
    const [key, cert] = [readFileSync(join(folder, 'key.pem')), readFileSync(certificate)]
    const front = createServer((socket) =>
      socket
        .on('error', () => {})
        .once('data', (first) => {
          const asksTls = first.readInt32BE(4) === TLS_REQUEST
          if (asksTls && !offersTls) return socket.end('N')
          const upstream = connect(Number(port || 5432), hostname)
          if (asksTls) socket.write('S')
          else upstream.write(first)
          const client = asksTls ? new TLSSocket(socket, {isServer: true, key, cert}) : socket
          pipeline(client, upstream, client, () => {})
        })
    )
    fronts.push(front)
    await once(front.listen(0, host), 'listening')
    return Object.assign(new URL(database.url), {host: `${host}:${front.address().port}`}).href
  }
  const open = async (url: string) => (await openForCommand(url)).close()

  test('is not reached in plain text, unless its URL says so', async () => {
    const url = await through(REMOTE, false)
    await expect(open(url)).rejects.toThrow(/does not support SSL.*sslmode=disable/s)
    const byParameter = `${url.replace(REMOTE, 'localhost')}?host=${REMOTE}`
    await expect(open(byParameter)).rejects.toThrow('does not support SSL')
    await open(`${url}?sslmode=disable`)
  })

  test('must show a trusted certificate for its own name', async () => {
    const url = await through(REMOTE, true)
    await expect(open(url)).rejects.toThrow('self-signed certificate')
    await open(`${url}?sslrootcert=${certificate}`)
    const misnamed = await through(MISNAMED, true)
    await expect(open(`${misnamed}?sslrootcert=${certificate}`)).rejects.toThrow('does not match')
  })
})
