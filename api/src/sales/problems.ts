import {MAX_YEARS_AHEAD} from '@roadside/core/contract/membership'
import {MAX_UNPAID_POLICIES} from '@roadside/core/contract/policies'

import {problem} from '../http/problem'

export const priceChanged = problem(409, 'price-changed', {
  sr: 'Цена је у међувремену промењена. Ништа није наплаћено.',
  en: 'The price has changed in the meantime. Nothing was charged.',
})
export const termsChanged = problem(409, 'terms-changed', {
  sr: 'Услови овог осигурања су у међувремену промењени. Ништа није наплаћено. Отворите производ и купите га по новим условима.',
  en: 'The terms of this insurance have changed in the meantime. Nothing was charged. Open the product and buy it on the new terms.',
})
export const periodChanged = problem(409, 'period-changed', {
  sr: 'Ваше чланство је у међувремену промењено. Ништа није наплаћено; проверите нове датуме.',
  en: 'Your membership has changed in the meantime. Nothing was charged; check the new dates.',
})
export const alreadyInsured = problem(409, 'already-insured', {
  sr: 'Већ имате плаћену полису исте врсте за то возило или особу у том периоду.',
  en: 'You already have a paid policy of this kind for that vehicle or person in that period.',
})
export const tooLateToWithdraw = problem(409, 'too-late-to-withdraw', {
  sr: 'Рок за одустанак у апликацији је прошао. Обратите се осигуравачу.',
  en: 'The time to withdraw in the app has passed. Contact the insurer.',
})
export const notPaid = problem(409, 'not-paid', {
  sr: 'Ово није плаћено.',
  en: 'This is not paid.',
})
export const buyerGone = problem(409, 'buyer-gone', {
  sr: 'Купац је обрисао налог, па потврда нема коме да се пошаље.',
  en: 'The buyer deleted their account, so there is no one to send the receipt to.',
})
export const startDatePassed = problem(409, 'start-date-passed', {
  sr: 'Датум почетка осигурања је прошао. Изаберите нови.',
  en: 'The start date has passed. Choose a new one.',
})
export const paymentInProgress = problem(409, 'payment-in-progress', {
  sr: 'Банка још обрађује ваше плаћање. Сачекајте њен одговор.',
  en: 'The bank is still working on your payment. Wait for its answer.',
})
export const alreadyPaid = problem(409, 'already-paid', {
  sr: 'Ово је већ плаћено.',
  en: 'This is already paid.',
})
export const notOnSale = problem(409, 'not-on-sale', {
  sr: 'Овај производ или пакет није у понуди.',
  en: 'This product or tier is not on sale.',
})
export const policyCancelled = problem(409, 'policy-cancelled', {
  sr: 'Ова полиса је отказана.',
  en: 'This policy is cancelled.',
})
export const noCertificate = problem(409, 'no-certificate', {
  sr: 'Потврда се издаје само за плаћену полису.',
  en: 'Only a paid policy has a certificate.',
})
export const tooManyUnpaid = problem(409, 'too-many-unpaid-policies', {
  sr: `Имате ${MAX_UNPAID_POLICIES} неплаћених полиса. Платите или откажите неку од њих.`,
  en: `You have ${MAX_UNPAID_POLICIES} unpaid policies. Pay or cancel one of them.`,
})
export const tooManyFailures = problem(429, 'too-many-failed-payments', {
  sr: 'Превише неуспелих плаћања у једном дану. Покушајте поново сутра.',
  en: 'Too many failed payments in one day. Try again tomorrow.',
})
export const paidFarAhead = problem(409, 'paid-far-ahead', {
  sr: `Чланарина може да се плати највише ${MAX_YEARS_AHEAD} година унапред.`,
  en: `Membership can be paid at most ${MAX_YEARS_AHEAD} years ahead.`,
})
export const purchasesUnavailable = problem(503, 'purchases-unavailable', {
  sr: 'Куповина у апликацији тренутно није могућа.',
  en: 'Buying in the app is unavailable at present.',
})
export const insurerUnnamed = problem(503, 'purchases-unavailable', {
  sr: 'Полисе тренутно нису у продаји, јер осигуравач још није наведен.',
  en: 'Policies are not on sale at present, because the insurer is not named yet.',
})
export const gatewayUnreachable = problem(503, 'gateway-unreachable', {
  sr: 'Банка се тренутно не одазива. Ништа није наплаћено; покушајте поново.',
  en: 'The bank is not answering. Nothing was charged; try again.',
})
