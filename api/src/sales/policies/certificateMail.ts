import type {Language} from '@roadside/core/language'
import {eq} from 'drizzle-orm'

import type {Attachment, Message} from '../../mail/mail'
import type {Services} from '../../services'
import type {Sale} from '../buyerLock'
import {policies} from '../tables'
import {certificate} from './certificate'

// The PDF is drawn when the mail is sent, so that a sale neither waits for it nor fails with it.
const JOB = 'send-certificate'

interface CertificateMail {
  message: Message
  policyId: string
  language: Language
}

export function queueWithCertificate({tx, jobs}: Sale, mail: CertificateMail): Promise<void> {
  return jobs.enqueue(tx, JOB, mail)
}

export function defineCertificateMail(services: Services): void {
  services.jobs.define<CertificateMail>(JOB, 'receipts', async ({message, policyId, language}) => {
    const [policy] = await services.db.select().from(policies).where(eq(policies.id, policyId))
    const attachments: Attachment[] = []
    if (policy?.status === 'paid') {
      const content = (await certificate(services, policy, language)).toString('base64')
      attachments.push({filename: `${policy.policyNumber}.pdf`, content, encoding: 'base64'})
    }
    await services.mail.deliver({...message, attachments})
  })
}
