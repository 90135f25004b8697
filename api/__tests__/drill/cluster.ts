import {execFile, execFileSync, spawn} from 'node:child_process'
import {once} from 'node:events'
import {chown, mkdtemp, rm} from 'node:fs/promises'
import {tmpdir} from 'node:os'
import {join} from 'node:path'
import {promisify} from 'node:util'

const outputOf = (command: string, ...args: string[]) =>
  execFileSync(command, args, {encoding: 'utf8'}).trim()

/** A private PostgreSQL, reached only through a socket in its temporary folder. */
export async function startCluster(settings: string[] = []) {
  const programs = outputOf('pg_config', '--bindir')
  const folder = await mkdtemp(join(tmpdir(), 'drill-'))
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 && {
    uid: Number(outputOf('id', '-u', 'nobody')),
    gid: Number(outputOf('id', '-g', 'nobody')),
  }
  if (owner) await chown(folder, owner.uid, owner.gid)
  const options = {...owner, cwd: folder}
  const initdb = [
    '-D',
    folder,
    '-U',
    'drill',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  ]
  await promisify(execFile)(join(programs, 'initdb'), initdb, options)

  async function boot() {
    const flags = ['listen_addresses=', ...settings].map((setting) => `--${setting}`)
    const args = ['-D', folder, '-k', folder, ...flags]
    const postgres = spawn(join(programs, 'postgres'), args, options)
    // On SIGQUIT it stops with no checkpoint, so the next start is a crash recovery.
    const quit = () => postgres.kill('SIGQUIT')
    process.once('exit', quit)
    const exited = once(postgres, 'exit').then(() => process.off('exit', quit))
    let log = ''
    await new Promise((resolve, reject) => {
      postgres.stderr.on('data', (chunk) => {
        log = `${log.slice(-1000)}${chunk}`
        if (log.includes('ready to accept connections')) resolve(undefined)
      })
      exited.then(() => reject(new Error(`PostgreSQL did not start:\n${log}`)))
    })
    return async () => {
      quit()
      await exited
    }
  }

  let crash = await boot()
  return {
    url: `postgres://drill@localhost/postgres?host=${encodeURIComponent(folder)}`,
    async restart() {
      await crash()
      crash = await boot()
    },
    async close() {
      await crash()
      await rm(folder, {recursive: true})
    },
  }
}
