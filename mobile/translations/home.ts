import {defineTexts} from './define'

export const home = defineTexts({
  helpCaption: {sr: 'SMS са вашом локацијом', en: 'An SMS with your location'},

  guest: {sr: 'Гост', en: 'Guest'},
  guestJoin: {sr: 'Гост · Учлани се', en: 'Guest · Join'},
  active: {sr: 'Активно', en: 'Active'},
  expired: {sr: 'Истекло', en: 'Expired'},
  expiresToday: {sr: 'Истиче данас', en: 'Expiring today'},
  expiresIn: {
    sr: {
      one: 'Истиче за {{count}} дан',
      few: 'Истиче за {{count}} дана',
      other: 'Истиче за {{count}} дана',
    },
    en: {one: 'Expiring in {{count}} day', other: 'Expiring in {{count}} days'},
  },
  chip: {sr: 'Чланство: {{standing}}', en: 'Membership: {{standing}}'},

  MapCaption: {sr: 'Стање на путу', en: 'Conditions'},
  CamerasCaption: {sr: 'Слика уживо', en: 'Live views'},
  ParkingCaption: {sr: 'Плати SMS-ом', en: 'Pay by SMS'},
  InsuranceCaption: {sr: 'Упореди и купи', en: 'Compare, buy'},
  MembershipCaption: {sr: 'Погодности', en: 'Benefits'},
  DocumentsCaption: {sr: 'За иностранство', en: 'For trips abroad'},
  InfoCaption: {sr: 'Границе, радови, обуставе, путарине', en: 'Borders, works, stops and tolls'},
  closures: {
    sr: {one: '{{count}} обустава', few: '{{count}} обуставе', other: '{{count}} обустава'},
    en: {one: '{{count}} closure', other: '{{count}} closures'},
  },
  camerasOnline: {sr: '{{online}} од {{total}} уживо', en: '{{online}} of {{total}} live'},
  validPolicies: {
    sr: {
      one: '{{count}} важећа полиса',
      few: '{{count}} важеће полисе',
      other: '{{count}} важећих полиса',
    },
    en: {one: '{{count}} valid policy', other: '{{count}} valid policies'},
  },
  upcomingPolicies: {
    sr: {
      one: '{{count}} будућа полиса',
      few: '{{count}} будуће полисе',
      other: '{{count}} будућих полиса',
    },
    en: {one: '{{count}} starts later', other: '{{count}} start later'},
  },
  join: {sr: 'Учлани се', en: 'Join'},
  renew: {sr: 'Обнови', en: 'Renew'},
  memberCard: {sr: 'Чланска карта', en: 'Your card'},

  showMore: {
    sr: {
      one: 'Још {{count}} обавештење',
      few: 'Још {{count}} обавештења',
      other: 'Још {{count}} обавештења',
    },
    en: {one: '{{count}} more', other: '{{count}} more'},
  },
  showLess: {sr: 'Прикажи мање', en: 'Show less'},
  dismiss: {sr: 'Склони: {{name}}', en: 'Dismiss: {{name}}'},
  pay: {sr: 'Плати', en: 'Pay'},
  helpAsked: {sr: 'Тражили сте помоћ', en: 'You asked for help'},
  unfinished: {sr: 'Незавршено плаћање', en: 'Unfinished payment'},
  unfinishedAction: {sr: 'Настави', en: 'Resume'},
  checking: {sr: 'Плаћање се проверава', en: 'Checking your payment'},
  checkingAction: {sr: 'Погледај', en: 'View'},
  refused: {sr: 'Плаћање није успело', en: 'Payment refused'},
  refusedAction: {sr: 'Понови', en: 'Retry'},
  membershipExpiring: {sr: 'Чланство истиче', en: 'Membership is expiring'},
  membershipExpired: {sr: 'Чланство је истекло', en: 'Membership has expired'},
  policyEnding: {sr: 'Полиса истиче', en: 'A policy is ending'},
  lastDay: {sr: 'Последњи дан: {{day}}', en: 'Last day: {{day}}'},

  pinned: {sr: 'Закачено', en: 'Pinned'},
  pin: {sr: 'Закачи на почетну: {{name}}', en: 'Pin to Home: {{name}}'},
  unpin: {sr: 'Откачи са почетне: {{name}}', en: 'Unpin from Home: {{name}}'},

  onTheRoad: {sr: 'На путу', en: 'On the road'},
  checkedAt: {sr: 'Преузето: {{time}}', en: 'Downloaded {{time}}'},
  carsWait: {sr: 'Чекање за аутомобиле', en: 'Wait for cars'},
  roadsClear: {
    sr: 'Нема пријављених обустава, радова ни скоријих чекања.',
    en: 'No closures, works or recent waits are reported.',
  },
  ad: {sr: 'Оглас', en: 'Ad'},
})
