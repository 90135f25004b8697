import {defineTexts} from './define'

export const payment = defineTexts({
  paidTitle: {sr: 'Плаћање је успело', en: 'Payment complete'},
  paidText: {
    sr: 'Картица је задужена. Потврду шаљемо и е-поштом.',
    en: 'Your card was charged. A confirmation follows by e-mail.',
  },
  refusedTitle: {sr: 'Плаћање није успело', en: 'The payment failed'},
  refusedText: {
    sr: 'Банка је одбила картицу. Новац није наплаћен, а ваши подаци су сачувани.',
    en: 'The bank declined the card. You were not charged, and your details are saved.',
  },
  failedTitle: {sr: 'Плаћање није успело', en: 'The payment failed'},
  failedText: {sr: 'Новац није наплаћен.', en: 'You were not charged.'},
  expiredTitle: {sr: 'Време за плаћање је истекло', en: 'The payment timed out'},
  expiredText: {
    sr: 'Новац није наплаћен, а ваши подаци су сачувани.',
    en: 'You were not charged, and your details are saved.',
  },
  cancelledTitle: {sr: 'Плаћање је отказано', en: 'The payment was cancelled'},
  cancelledText: {sr: 'Новац није наплаћен.', en: 'You were not charged.'},
  awaitingCardTitle: {sr: 'Плаћање није завршено', en: 'The payment is not finished'},
  awaitingCardText: {
    sr: 'Новац још није наплаћен. Наставите до {{time}} или одустаните.',
    en: 'You have not been charged yet. Continue by {{time}}, or cancel.',
  },
  checkingTitle: {sr: 'Проверавамо плаћање', en: 'Checking the payment'},
  checkingText: {
    sr: 'Не плаћајте поново. Слободно затворите овај екран: исход ће вас чекати у апликацији.',
    en: 'Do not pay again. It is safe to leave: the result will be waiting in the app.',
  },
  refundedTitle: {sr: 'Новац је враћен', en: 'The payment was refunded'},
  refundedText: {
    sr: 'Цео износ је враћен на картицу, па ова уплата више ништа не покрива.',
    en: 'The full amount went back to your card, so this payment no longer buys anything.',
  },
  refundingTitle: {sr: 'Повраћај је у току', en: 'The refund is on its way'},
  refundingText: {
    sr: 'Куповина је отказана. Јавићемо вам е-поштом када банка врати новац.',
    en: 'The purchase is cancelled. We will e-mail you once the bank has returned the money.',
  },
  unknownTitle: {sr: 'Статус плаћања није познат', en: 'The payment’s status is unknown'},
  unknownText: {
    sr: 'Ова верзија апликације не уме да га прикаже. Ажурирајте је пре него што поново платите.',
    en: 'This version of the app cannot show it. Update the app before you pay again.',
  },
  stillTrying: {sr: 'Покушавамо и даље.', en: 'We keep trying.'},

  amount: {sr: 'Износ', en: 'Amount'},
  order: {sr: 'Број наруџбине', en: 'Order number'},
  authorisation: {sr: 'Код ауторизације', en: 'Authorisation code'},
  date: {sr: 'Датум', en: 'Date'},
  refundedOn: {sr: 'Враћено', en: 'Refunded'},

  resume: {sr: 'Настави плаћање', en: 'Continue the payment'},
  done: {sr: 'Готово', en: 'Done'},
  view: {sr: 'Прикажи', en: 'View'},
  status: {sr: 'Статус плаћања', en: 'Payment status'},

  cardPage: {sr: 'Плаћање картицом', en: 'Card payment'},
  pageFailedTitle: {sr: 'Страница банке се није отворила', en: 'The bank’s page did not open'},
  pageFailedText: {
    sr: 'Проверите везу. Исто плаћање не може да се наплати два пута.',
    en: 'Check your connection. The same payment cannot be charged twice.',
  },
  noBankApp: {
    sr: 'Апликација банке се није отворила. Отворите је сами или изаберите други начин потврде.',
    en: 'The bank’s app did not open. Open it yourself, or choose another way to confirm.',
  },

  unavailable: {
    sr: 'Куповина у апликацији тренутно није могућа.',
    en: 'Buying in the app is unavailable at present.',
  },
  noInsurer: {
    sr: 'Полисе тренутно нису у продаји у апликацији.',
    en: 'Policies are not on sale in the app at present.',
  },
  newTermsTitle: {sr: 'Услови су промењени', en: 'The terms have changed'},
  newTermsText: {
    sr: 'Ништа није наплаћено. Ево шта се разликује од онога што сте прихватили.',
    en: 'Nothing was charged. This is what differs from the terms you accepted.',
  },
  before: {sr: 'Било: {{line}}', en: 'Before: {{line}}'},
  now: {sr: 'Сада: {{line}}', en: 'Now: {{line}}'},
  removed: {sr: 'Уклоњено: {{line}}', en: 'Removed: {{line}}'},
  added: {sr: 'Додато: {{line}}', en: 'Added: {{line}}'},
  onlyTranslation: {
    sr: 'Промењен је само редослед или текст на другом језику.',
    en: 'Only the order, or the wording in another language, has changed.',
  },
  acceptNewTerms: {sr: 'Прихватам нове услове', en: 'I accept the new terms'},
  newPeriodTitle: {sr: 'Чланство је у међувремену промењено', en: 'Your membership has changed'},
  newPeriodText: {
    sr: 'Можда је већ плаћено. Сада ништа није наплаћено, а с још једном уплатом важило би до {{day}}',
    en: 'It may be paid already. Nothing was charged now, and one more payment would run until {{day}}.',
  },
  payUntil: {sr: 'Продужи до {{day}}', en: 'Extend to {{day}}'},
  newPriceTitle: {sr: 'Цена је промењена', en: 'The price has changed'},
  newPriceText: {
    sr: 'Нова цена је {{price}}, уместо {{seen}}. Ништа није наплаћено.',
    en: 'The new price is {{price}}, instead of {{seen}}. Nothing was charged.',
  },
  payPrice: {sr: 'Плати {{price}}', en: 'Pay {{price}}'},
  newDateTitle: {sr: 'Изаберите нови датум', en: 'Choose a new date'},
  newDateText: {
    sr: 'Датум почетка је прошао. Трајање и остали подаци остају исти.',
    en: 'The start date has passed. The length and all other details stay the same.',
  },
  duplicateTitle: {sr: 'Већ имате ову полису', en: 'You already have this policy'},
  overlapTitle: {sr: 'Већ имате сличну полису', en: 'You already have a similar policy'},
  duplicateText: {
    sr: '{{product}}, полиса {{number}}, већ важи у периоду {{period}} Још једна се плаћа посебно, а може да покрива исто.',
    en: '{{product}}, policy {{number}}, already runs {{period}}. Another is paid for separately, and may cover the same.',
  },
  buyAnyway: {sr: 'Ипак купи још једну', en: 'Buy another anyway'},
})
