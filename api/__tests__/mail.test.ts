import {expect, test} from 'vitest'

import {smtpDelivery} from '../src/mail/smtp'
import {startSmtp} from './support/smtp'

// Only Linux answers on 127.0.0.2, which stands here for a mail server across a network.
test.runIf(process.platform === 'linux')(
  'mail does not leave the machine in the clear',
  async ({onTestFinished}) => {
    const smtp = await startSmtp('127.0.0.2')
    onTestFinished(smtp.close)
    const deliver = smtpDelivery({url: smtp.url, from: 'help@example.com'})
    const message = {to: 'member@example.com', subject: 'Reset', text: 'A secret link'}
    await expect(deliver(message)).rejects.toThrow('STARTTLS')
    expect(smtp.received).toEqual([])
  }
)
