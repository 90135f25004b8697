import {MAX_TRIP_DAYS} from '@roadside/core/policyPeriod'

import {defineTexts} from './define'

export const insurance = defineTexts({
  category: {sr: 'Врста осигурања', en: 'Type of insurance'},
  all: {sr: 'Све', en: 'All'},
  vehicle: {sr: 'Возило', en: 'Vehicle'},
  travel: {sr: 'Путовање', en: 'Travel'},
  personal: {sr: 'Лично', en: 'Personal'},
  family: {sr: 'Породица', en: 'Family'},
  other: {sr: 'Осигурање', en: 'Insurance'},
  forOther: {sr: 'према условима', en: 'as in its terms'},
  forYear: {sr: 'годину дана', en: 'one year'},
  forTrip: {sr: `до ${MAX_TRIP_DAYS} дана`, en: `up to ${MAX_TRIP_DAYS} days`},
  from: {sr: 'од', en: 'from'},
  noProducts: {sr: 'Овде тренутно нема понуде', en: 'Nothing is on offer here yet'},
  tier: {sr: 'Пакет', en: 'Tier'},
  coverage: {sr: 'Шта је покривено', en: 'What is covered'},
  exclusions: {sr: 'Шта није покривено', en: 'What is not covered'},
  terms: {sr: 'Услови осигурања', en: 'Policy terms'},
  withdrawalDays: {sr: 'Број дана за одустанак', en: 'Days to withdraw'},
  withdrawBeforeStart: {
    sr: 'Од полисе можете да одустанете уз повраћај новца док осигурање не почне.',
    en: 'You can withdraw for a full refund until the cover starts.',
  },
  withdrawWithin: {
    sr: {
      one: 'Од полисе можете да одустанете уз повраћај новца док осигурање не почне, или {{count}} дан од плаћања.',
      few: 'Од полисе можете да одустанете уз повраћај новца док осигурање не почне, или {{count}} дана од плаћања.',
      other:
        'Од полисе можете да одустанете уз повраћај новца док осигурање не почне, или {{count}} дана од плаћања.',
    },
    en: {
      one: 'You can withdraw for a full refund until the cover starts, or within {{count}} day of paying.',
      other:
        'You can withdraw for a full refund until the cover starts, or within {{count}} days of paying.',
    },
  },
  noCompanies: {sr: 'Подаци још нису објављени', en: 'No details are published yet'},
  updateToBuy: {
    sr: 'Ажурирајте апликацију да бисте купили ову врсту осигурања.',
    en: 'Update the app to buy this kind of insurance.',
  },
  buy: {sr: 'Купи', en: 'Buy'},
  buyFor: {sr: 'Купи за {{price}}', en: 'Buy for {{price}}'},
  buyNamed: {sr: 'Купи: {{name}}', en: 'Buy {{name}}'},

  compare: {sr: 'Упореди', en: 'Compare'},
  compareNamed: {sr: 'Упореди: {{name}}', en: 'Compare {{name}}'},
  compareChosen: {sr: 'Упореди ({{number}})', en: 'Compare ({{number}})'},
  compareSimilar: {sr: 'Упореди са сличним', en: 'Compare with similar'},
  chooseAnother: {sr: 'Изаберите још једно', en: 'Choose one more'},
  clear: {sr: 'Поништи избор', en: 'Clear the selection'},
  compareLimit: {
    sr: 'Можете упоредити највише {{max}} осигурања. Прво уклоните једно.',
    en: 'Up to {{max}} products can be compared. Remove one first.',
  },
  nothingToCompare: {sr: 'Изаберите бар два осигурања', en: 'Choose at least two products'},
  priceFrom: {sr: 'Цена од (RSD)', en: 'Price from (RSD)'},
  lasts: {sr: 'Трајање', en: 'Duration'},
  topTier: {sr: 'Најјачи пакет', en: 'Top tier'},
  different: {sr: 'Разлике', en: 'Differences'},
  shared: {sr: 'Заједничко', en: 'In common'},
  covered: {sr: 'Да', en: 'Yes'},
  notCovered: {sr: 'Не', en: 'No'},

  insured: {sr: 'Осигураник', en: 'Insured person'},
  fullName: {sr: 'Име и презиме', en: 'Full name'},
  nameOrCompany: {sr: 'Име и презиме или назив фирме', en: 'Full name or company'},
  onePerson: {
    sr: 'Полиса покрива једну особу. Остале осигурајте одмах после плаћања.',
    en: 'A policy covers one person. Insure the others right after paying.',
  },
  start: {sr: 'Почетак осигурања', en: 'Start of cover'},
  departure: {sr: 'Полазак', en: 'Departure'},
  return: {sr: 'Повратак', en: 'Return'},
  days: {
    sr: {one: '{{count}} дан', few: '{{count}} дана', other: '{{count}} дана'},
    en: {one: '{{count}} day', other: '{{count}} days'},
  },
  period: {sr: 'Период', en: 'Period'},
  acceptTerms: {sr: 'Прихватам услове осигурања', en: 'I accept the policy terms'},
  total: {sr: 'Укупно', en: 'Total'},
  toPayment: {sr: 'Настави на плаћање', en: 'Continue to payment'},
  signInToBuy: {sr: 'Пријави се и настави', en: 'Sign in to continue'},
})

export const policies = defineTexts({
  pending: {sr: 'Чека плаћање', en: 'Awaiting payment'},
  failed: {sr: 'Неуспешно', en: 'Failed'},
  cancelled: {sr: 'Отказана', en: 'Cancelled'},
  upcoming: {sr: 'Плаћена', en: 'Paid'},
  valid: {sr: 'Важи', en: 'Valid'},
  ended: {sr: 'Истекла', en: 'Expired'},
  unknown: {sr: 'Статус непознат', en: 'Status unknown'},
  unpaidSection: {sr: 'Неплаћене', en: 'Unpaid'},
  currentSection: {sr: 'Тренутне', en: 'Current'},
  futureSection: {sr: 'Будуће', en: 'Future'},
  pastSection: {sr: 'Прошле', en: 'Past'},
  trip: {sr: 'Путовање {{period}}', en: 'Trip {{period}}'},
  anotherTraveller: {sr: 'Осигурај још једног путника', en: 'Insure another traveller'},
  anotherPerson: {sr: 'Осигурај још једну особу', en: 'Insure another person'},
  number: {sr: 'Број полисе', en: 'Policy number'},
  validCount: {
    sr: {one: '{{count}} важећа', few: '{{count}} важеће', other: '{{count}} важећих'},
    en: {one: '{{count}} valid', other: '{{count}} valid'},
  },
  unpaidCount: {
    sr: {one: '{{count}} неплаћена', few: '{{count}} неплаћене', other: '{{count}} неплаћених'},
    en: {one: '{{count}} unpaid', other: '{{count}} unpaid'},
  },
  emptyTitle: {sr: 'Још немате полису', en: 'No policies yet'},
  emptyText: {
    sr: 'Купљене полисе биће овде, доступне и без интернета.',
    en: 'The policies you buy will be here, even without a connection.',
  },
  browse: {sr: 'Погледај понуду', en: 'See what is on offer'},
  view: {sr: 'Прикажи полису', en: 'View the policy'},
  renew: {sr: 'Обнови полису', en: 'Renew the policy'},
  certificate: {sr: 'Отвори полису (PDF)', en: 'Certificate (PDF)'},
  shareCertificate: {sr: 'Подели полису', en: 'Share the certificate'},
  withdraw: {sr: 'Одустани од полисе', en: 'Withdraw from the policy'},
  withdrawUntil: {
    sr: 'Пун повраћај најкасније {{day}}',
    en: 'With a full refund, until {{day}}',
  },
  withdrawTitle: {sr: 'Одустати од полисе?', en: 'Withdraw from this policy?'},
  withdrawText: {
    sr: 'Полиса одмах престаје да важи, а {{price}} враћамо на вашу картицу. Ово не може да се поништи.',
    en: 'The policy ends at once, and {{price}} goes back to your card. This cannot be undone.',
  },
  tooLate: {
    sr: 'Рок за одустанак у апликацији је прошао. За раскид полисе: {{contact}}.',
    en: 'The time to withdraw in the app has passed. To end the policy, contact {{contact}}.',
  },
  yourInsurer: {sr: 'ваш осигуравач', en: 'your insurer'},
  receipt: {sr: 'Потврда о плаћању', en: 'Payment receipt'},
  giveUp: {sr: 'Одустани од куповине', en: 'Cancel the purchase'},
  giveUpTitle: {sr: 'Одустати од куповине?', en: 'Cancel this purchase?'},
  giveUpText: {
    sr: 'Ништа неће бити наплаћено. Нову куповину можете да започнете кад год желите.',
    en: 'Nothing will be charged. You can start a new purchase at any time.',
  },
})

export const claim = defineTexts({
  steps: {sr: 'Шта да урадите', en: 'What to do'},
  danger: {
    sr: 'Ако је неко у опасности, прво позовите 194 у Србији или 112 у иностранству.',
    en: 'If anyone is in danger, first call 194 in Serbia or 112 abroad.',
  },
  photograph: {
    sr: 'Фотографишите штету и место, и запишите податке других учесника. Крађу и пожар пријавите полицији.',
    en: 'Photograph the damage and the scene, and note who else was involved. Report theft or fire to the police.',
  },
  beforeDoctor: {
    sr: 'Ако није хитно, позовите пре одласка лекару.',
    en: 'Unless it is urgent, call before you see a doctor.',
  },
  report: {
    sr: 'Пријавите штету што пре, уз број полисе. Рок пише у условима.',
    en: 'Report the claim as soon as you can, with the policy number. The terms give the deadline.',
  },
  noRepair: {
    sr: 'Не поправљајте возило пре процене.',
    en: 'Do not repair the vehicle before it is assessed.',
  },
  papers: {sr: 'Сачувајте све рачуне и налазе.', en: 'Keep every bill and report.'},
  call: {sr: 'Позови', en: 'Call'},
  callCenter: {sr: 'Позови оперативни центар', en: 'Call the operations center'},
  callFromAbroad: {sr: 'Позови из иностранства', en: 'Call from abroad'},
  write: {sr: 'Пријави е-поштом', en: 'Report by e-mail'},
  notOpened: {
    sr: 'Овај уређај то не може да отвори. Употребите број или адресу изнад.',
    en: 'This device cannot open that. Use the number or address above.',
  },
  subject: {sr: 'Пријава штете, полиса {{number}}', en: 'Claim on policy {{number}}'},
  when: {sr: 'Када и где се десило', en: 'When and where it happened'},
  what: {sr: 'Шта се десило', en: 'What happened'},
  phone: {sr: 'Мој телефон', en: 'My phone number'},
})
