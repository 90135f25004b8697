import {once} from 'node:events'
import type {AddressInfo} from 'node:net'

import {simpleParser, type AddressObject} from 'mailparser'
import {SMTPServer} from 'smtp-server'

type Received = Partial<Record<'to' | 'from' | 'subject' | 'text', string>>

/** A real SMTP server on a free loopback port. While `busy`, it defers every message. */
export async function startSmtp(host = '127.0.0.1') {
  const state = {busy: false, received: [] as Received[], confirmations: [] as Received[]}
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      const mail = await simpleParser(stream).catch(done)
      if (!mail) return
      const {to, from, subject, text} = mail
      if (state.busy) return done(Object.assign(new Error('Try later'), {responseCode: 451}))
      const box = isConfirmation({text}) ? state.confirmations : state.received
      box.push({
        to: (to as AddressObject).text,
        from: from?.value[0]?.address,
        subject,
        text,
      })
      done()
    },
  })
  // A sender that is killed resets its connection.
  server.on('error', () => {})
  await once(server.listen(0, host), 'listening')
  return Object.assign(state, {
    url: `smtp://${host}:${(server.server.address() as AddressInfo).port}`,
    to: (email: string) => state.received.filter((mail) => mail.to === email),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  })
}

export const tokenIn = ({text = ''}: Received) => /#token=(\S+)/.exec(text)![1]!

/** Every registration sends one of these, so they are kept apart from the mail under test. */
export const isConfirmation = ({text = ''}: Received) => text.includes('/account/confirm#')
