import type {Enqueue, Jobs} from '../jobs/jobs'

export interface Attachment {
  filename: string
  content: string
  encoding: 'base64'
}

/** Plain text, already in the recipient's language. */
export interface Message {
  to: string
  subject: string
  text: string
  attachments?: Attachment[]
}

export type Deliver = (message: Message) => Promise<void>

export interface Mail {
  /** Sends once the transaction commits, and retries until the mail server accepts it. */
  queue: Enqueue<Message>
  /** Sends now. For a job whose message holds a secret that must not wait in the database. */
  deliver: Deliver
}

export function createMail(jobs: Jobs, deliver: Deliver): Mail {
  return {queue: jobs.define('send-mail', 'receipts', deliver), deliver}
}
