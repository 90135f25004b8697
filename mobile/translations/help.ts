import {defineTexts} from './define'

export const help = defineTexts({
  history: {sr: 'Историја', en: 'History'},
  type: {sr: 'Врста помоћи', en: 'Kind of help'},
  breakdown: {sr: 'Квар', en: 'Breakdown'},
  repair: {sr: 'Поправка', en: 'Repair'},
  towing: {sr: 'Шлепање', en: 'Towing'},
  advice: {sr: 'Савет', en: 'Advice'},
  place: {sr: 'Где се налазите?', en: 'Where are you?'},
  placeExample: {sr: 'Пут, смер, најближе место', en: 'Road, direction, nearest town'},
  note: {sr: 'Напомена', en: 'Note'},
  noteExample: {sr: 'Шта се десило? (необавезно)', en: 'What happened? (optional)'},
  battery: {sr: 'Акумулатор', en: 'Battery'},
  batteryNote: {sr: 'Празан акумулатор', en: 'Flat battery'},
  tyre: {sr: 'Гума', en: 'Tyre'},
  tyreNote: {sr: 'Пукла гума', en: 'Flat tyre'},
  fuel: {sr: 'Гориво', en: 'Fuel'},
  fuelNote: {sr: 'Нестало горива', en: 'Out of fuel'},
  keys: {sr: 'Кључеви', en: 'Keys'},
  keysNote: {sr: 'Кључеви закључани у возилу', en: 'Keys locked in'},
  message: {sr: 'Порука за {{number}}', en: 'Message to {{number}}'},
  noteTrimmed: {
    sr: 'Напомена је скраћена да стане у један SMS.',
    en: 'The note is shortened to fit one SMS.',
  },
  placeTrimmed: {
    sr: 'Опис места је скраћен, а напомена изостављена, да све стане у један SMS.',
    en: 'The place is shortened and the note left out, to fit one SMS.',
  },
  send: {sr: 'Пошаљи SMS', en: 'Send SMS'},
  call: {sr: 'Позови', en: 'Call'},
  centerPhone: {sr: 'Оперативни центар: {{number}}', en: 'Operations center: {{number}}'},
  readAloud: {sr: 'Прочитајте оператеру', en: 'Read this to the operator'},
  // Also shown when the driver cancels iOS's own "Call?" question, which it reports as a failure.
  cannotCall: {
    sr: 'Позив није започет. Покушајте поново или позовите {{number}} са другог телефона.',
    en: 'The call did not start. Try again, or dial {{number}} from another phone.',
  },
  demo: {
    sr: 'Демо: број је измишљен, помоћ не стиже.',
    en: 'Demo: a fictional number. No help comes.',
  },
  emergency: {sr: 'Има повређених или прети опасност?', en: 'Is anyone hurt or in danger?'},
  ambulance: {sr: 'Хитна', en: 'Ambulance'},
  police: {sr: 'Полиција', en: 'Police'},
  fire: {sr: 'Ватрогасци', en: 'Fire'},
})
