import {defineTexts} from './define'

export const membership = defineTexts({
  card: {sr: 'Чланска карта', en: 'Member card'},
  showCard: {sr: 'Прикажи чланску карту', en: 'View the member card'},
  number: {sr: 'Члански број', en: 'Member number'},
  qr: {sr: 'QR код чланског броја {{number}}', en: 'QR code of member number {{number}}'},
  validTo: {sr: 'Важи до', en: 'Valid until'},
  fee: {sr: 'Чланарина', en: 'Membership'},
  active: {sr: 'Активно', en: 'Active'},
  expiring: {sr: 'Ускоро истиче', en: 'Expiring'},
  expired: {sr: 'Истекло', en: 'Expired'},
  chooseToJoin: {sr: 'Изаберите пакет', en: 'Choose a tier'},
  chooseToRenew: {sr: 'Пакет за следећу годину', en: 'Tier for the next year'},
  paidAhead: {sr: 'Плаћено унапред', en: 'Paid ahead'},
  willLast: {sr: 'Важиће до {{day}}', en: 'Will be valid until {{day}}'},
  join: {sr: 'Учлани се', en: 'Join'},
  renew: {sr: 'Обнови чланство', en: 'Renew membership'},
  signInToJoin: {sr: 'Пријави се и учлани', en: 'Sign in to join'},
})
