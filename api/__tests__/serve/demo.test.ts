import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs'
import {tmpdir} from 'node:os'
import {join} from 'node:path'

import {expect, onTestFinished, test, vi} from 'vitest'

import {newUser, signedIn} from '../support/client'
import {onPostgres} from '../support/database'
import {roadside, startProcess} from '../support/process'

test.skipIf(onPostgres)(
  'the demo keeps its data and mail in a folder that one process may use',
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'roadside-demo-'))
    const demo = ['demo', `--data=${folder}`]
    let running = await startProcess(demo)
    onTestFinished(async () => {
      await running.stop()
      rmSync(folder, {recursive: true})
    })
    await running.printed(/demo@example\.com.*demo-password/)
    const rival = roadside([...demo, '--port=0'])

    const {user, token} = await newUser(() => running.url)
    await running.guest.post('/auth/password-reset', {email: user.email})
    await vi.waitFor(() => {
      const mails = readdirSync(join(folder, 'mail')).map((file) =>
        readFileSync(join(folder, 'mail', file), 'utf8')
      )
      expect(mails.join()).toContain(`${running.url}/account/reset#token=`)
    }, 20_000)
    expect((await running.guest.get('/stand-in/mail')).body).toContainEqual(
      expect.objectContaining({to: user.email})
    )

    expect(await rival.exitCode).toBe(1)
    expect(rival.output()).toContain('Another process is using')

    expect(await running.stop('SIGINT')).toBe(0)
    running = await startProcess(demo)
    expect((await signedIn(() => running.url, token).get('/me')).body).toEqual(user)
  },
  120_000
)
