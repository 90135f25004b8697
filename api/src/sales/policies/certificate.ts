import {buffer} from 'node:stream/consumers'

import {claimContacts, companiesBehind} from '@roadside/core/companies'
import {formatDay} from '@roadside/core/format'
import {inLanguage, type Bilingual, type Language} from '@roadside/core/language'
import anyAscii from 'any-ascii'

import {readCompanies} from '../../catalogues/offers'
import {packagedPath} from '../../paths'
import type {Services} from '../../services'
import {companyFacts, paymentFacts, policyFacts, type Fact} from '../facts'
import {findPayment} from '../payments/records'
import {noCertificate} from '../problems'
import type {PolicyRow} from '../tables'
import {insurerOf} from './insurer'
import {withdrawUntil} from './records'

const TEXT = {
  title: {sr: 'Потврда о осигурању', en: 'Certificate of insurance'},
  sample: {
    sr: 'Демо: ова потврда је узорак и не пружа никакво покриће.',
    en: 'Demo: this certificate is a sample and gives no cover.',
  },
  claims: {sr: 'Пријава штете', en: 'To report a claim'},
  abroad: {sr: 'из иностранства', en: 'from abroad'},
  parties: {sr: 'Осигуравач и продавац', en: 'Insurer and seller'},
  withdrawal: {sr: 'Одустанак до', en: 'Withdrawal until'},
  payment: {sr: 'Плаћање', en: 'Payment'},
  coverage: {sr: 'Шта је покривено', en: 'What is covered'},
  exclusions: {sr: 'Шта није покривено', en: 'What is not covered'},
  terms: {sr: 'Услови осигурања', en: 'Terms of insurance'},
} satisfies Record<string, Bilingual>

// The fonts built into PDF readers have no Cyrillic, and no č, ć or đ. These copies of Inter have
// no OpenType features, because parsing those for each document takes far longer than the rest.
const REGULAR = packagedPath('assets/fonts/Inter-Regular.ttf')
const BOLD = packagedPath('assets/fonts/Inter-SemiBold.ttf')
const BEYOND_THE_FONT = /[^\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Common}\p{sc=Inherited}]+/gu

const COLOR = {
  brand: '#2F54C5',
  text: '#1E293B',
  quiet: '#475569',
  line: '#E2E8F0',
  note: '#92400E',
}
const MARGIN = 56
const LABEL_WIDTH = 150

type Pdf = PDFKit.PDFDocument

export async function certificate(
  {db, settings}: Services,
  policy: PolicyRow,
  language: Language
): Promise<Buffer> {
  if (policy.status !== 'paid' || !policy.paymentId) throw noCertificate()
  const payment = await findPayment(db, policy.paymentId)
  const listed = await readCompanies(db, language)
  const companies = companiesBehind('insurance', listed, insurerOf(policy, language))
  // Loaded on first use: it is slow to start and most servers' requests never need it.
  const {default: PdfDocument} = await import('pdfkit')
  const say = (text: Bilingual): string => inLanguage(text, language)
  const {productName, tierName, tierDescription, coverage, exclusions, terms} = policy.cover
  const pdf = new PdfDocument({
    size: 'A4',
    margin: MARGIN,
    font: REGULAR,
    lang: language,
    displayTitle: true,
    info: {Title: `${say(TEXT.title)} ${policy.policyNumber}`},
  })

  pdf.rect(0, 0, pdf.page.width, 12).fill(COLOR.brand)
  pdf.font(BOLD).fontSize(22).fillColor(COLOR.brand).text(say(TEXT.title))
  if (settings.demo) pdf.font(REGULAR).fontSize(10).fillColor(COLOR.note).text(say(TEXT.sample))

  heading(pdf, `${say(productName)}, ${say(tierName)}`, 16)
  pdf.fillColor(COLOR.quiet).text(say(tierDescription)).moveDown(0.5)
  table(pdf, policyFacts(policy, language))
  const {phone, abroadPhone} = claimContacts(companies)
  const numbers = [phone, abroadPhone && `${say(TEXT.abroad)} ${abroadPhone}`].filter(Boolean)
  if (numbers.length > 0) table(pdf, [{label: say(TEXT.claims), value: numbers.join(', ')}])
  if (companies.length > 0) heading(pdf, say(TEXT.parties))
  for (const company of companies) {
    table(pdf, companyFacts(company, language))
    pdf.y += 8
  }
  heading(pdf, say(TEXT.payment))
  table(pdf, paymentFacts(payment, language))
  const lastDay = withdrawUntil(policy)
  if (policy.issuedOn && lastDay >= policy.issuedOn) {
    table(pdf, [{label: say(TEXT.withdrawal), value: formatDay(lastDay, language)}])
  }
  bullets(pdf, say(TEXT.coverage), coverage.map(say))
  bullets(pdf, say(TEXT.exclusions), exclusions.map(say))
  heading(pdf, say(TEXT.terms))
  pdf.fontSize(9).text(say(terms), {lineGap: 2})

  pdf.end()
  return buffer(pdf)
}

/** Leaves the body's style set for what follows. */
function heading(pdf: Pdf, title: string, size = 12): void {
  const roomForHeadingAndText = 70
  if (pdf.y + roomForHeadingAndText > pdf.page.maxY()) pdf.addPage()
  else pdf.y += 16
  pdf.font(BOLD).fontSize(size).fillColor(COLOR.text).text(title, MARGIN).moveDown(0.3)
  pdf.font(REGULAR).fontSize(10)
}

function table(pdf: Pdf, facts: Fact[]): void {
  for (const {label, value} of facts) {
    const roomForTwoLines = 36
    if (pdf.y + roomForTwoLines > pdf.page.maxY()) pdf.addPage()
    const top = pdf.y
    pdf
      .moveTo(MARGIN, top)
      .lineTo(pdf.page.width - MARGIN, top)
      .stroke(COLOR.line)
    pdf
      .font(REGULAR)
      .fillColor(COLOR.quiet)
      .text(label, MARGIN, top + 3)
    // A name in a script that the font lacks is spelled in Latin, as in a passport.
    const printable = value.replace(BEYOND_THE_FONT, anyAscii)
    pdf
      .font(BOLD)
      .fillColor(COLOR.text)
      .text(printable, MARGIN + LABEL_WIDTH, top + 3)
    pdf.y += 3
  }
}

function bullets(pdf: Pdf, title: string, items: string[]): void {
  if (items.length === 0) return
  heading(pdf, title)
  pdf.list(items, {bulletRadius: 1.5, textIndent: 12, lineGap: 2})
}
