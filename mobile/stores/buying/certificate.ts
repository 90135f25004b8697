import {belgradeDay} from '@roadside/core/calendar'
import type {Policy} from '@roadside/core/contract/policies'
import {validPolicies} from '@roadside/core/policy'

import {exchange, problemOf} from '@/lib/api/client'
import {giveWay} from '@/lib/api/giveWay'
import {hasCopy, refreshResource} from '@/lib/api/resource'
import {COMPANIES, MY_POLICIES} from '@/lib/api/resources'
import {pdfFiles} from '@/lib/device/pdf'
import type {PdfBytes, ShowPdf} from '@/lib/device/types'
import {onPersonEnd} from '@/lib/storage/owners'
import {signedInId} from '@/stores/account/session'

import {onAnswer} from './refresh'

/** How long a newer certificate is waited for when the phone has one. */
const PATIENCE_MS = 2000

const fileNameOf = ({policyNumber}: Policy): string => `${policyNumber}.pdf`
// A full disk or a private browser window must not stop a certificate from being shown.
const ignore = (): undefined => undefined

/** When the connection drops halfway, Android's fetch hands over the part that came, with no error. */
async function readWholePdf(answer: Response): Promise<PdfBytes> {
  const pdf = new Uint8Array(await answer.arrayBuffer())
  if (!String.fromCharCode(...pdf.slice(-8)).includes('%%EOF')) throw new Error('A partial PDF')
  return pdf
}

/** The app fetches it and hands on the bytes: a link would have to carry the token. */
async function download(policy: Policy): Promise<PdfBytes> {
  const pdf = await exchange(
    `/policies/${policy.id}/certificate`,
    {as: policy.userId},
    readWholePdf
  )
  if (signedInId() === policy.userId) await pdfFiles.keep(fileNameOf(policy), pdf).catch(ignore)
  return pdf
}

/** The server's, in today's language and with today's contacts, or else the phone's. */
async function newestCertificate(policy: Policy): Promise<PdfBytes> {
  const kept = await pdfFiles.read(fileNameOf(policy)).catch(ignore)
  if (!kept) return download(policy)
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(kept), PATIENCE_MS)
    download(policy)
      .then(resolve, (error) =>
        problemOf(error, 'no-certificate') ? reject(error) : resolve(kept)
      )
      .finally(() => clearTimeout(timer))
  })
}

export async function showCertificate(policy: Policy, show: ShowPdf): Promise<void> {
  const pdf = await newestCertificate(policy)
  if (signedInId() === policy.userId) await show(fileNameOf(policy), pdf)
}

async function keepCertificatesOf(policies: Policy[]): Promise<void> {
  const kept = await pdfFiles.names()
  const held = policies.filter(({status}) => status !== 'cancelled').map(fileNameOf)
  await Promise.all(kept.filter((name) => !held.includes(name)).map(pdfFiles.discard))
  const needed = validPolicies(policies, belgradeDay(Date.now()))
  if (needed.length > 0 && !hasCopy(COMPANIES)) await refreshResource(COMPANIES)
  for (const policy of needed.filter((one) => !kept.includes(fileNameOf(one)))) {
    await giveWay()
    await download(policy)
  }
}

/**
 * Keeps on the phone what a border or a hospital asks for: each valid policy's certificate, and
 * whom to call. Goes on until the returned function is called.
 */
export function keepCertificates(): () => void {
  let work = Promise.resolve()
  const stops = [
    onAnswer(MY_POLICIES, (policies) => {
      work = work.then(() => keepCertificatesOf(policies)).catch(ignore)
    }),
    onPersonEnd(pdfFiles.discardAll),
  ]
  return () => stops.forEach((stop) => stop())
}
