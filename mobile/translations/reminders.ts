import {defineTexts} from './define'

export const reminders = defineTexts({
  parkingChannel: {sr: 'Подсетници за паркинг', en: 'Parking reminders'},
  renewalsChannel: {sr: 'Подсетници за обнову', en: 'Renewal reminders'},
  about: {
    sr: 'Подсећамо вас 30 и 7 дана пре истека чланства или годишње полисе, и 10 минута пре истека паркинга.',
    en: 'We remind you 30 and 7 days before a membership or a yearly policy ends, and 10 minutes before parking does.',
  },
  onPhone: {sr: 'На овом телефону', en: 'On this phone'},
  exact: {sr: 'Подсетници су укључени.', en: 'Reminders are on.'},
  inexact: {
    sr: 'Android може да задржи подсетник док паркинг не истекне. Дозволите „Аларме и подсетнике“ да би стигао на време.',
    en: 'Android may hold the reminder until parking has run out. Allow “Alarms & reminders” to get it on time.',
  },
  refused: {
    sr: 'Обавештења су искључена, па подсетник неће стићи.',
    en: 'Notifications are off, so no reminder will come.',
  },
  unasked: {
    sr: 'За подсетник је потребна дозвола за обавештења.',
    en: 'A reminder needs your permission to show notifications.',
  },
  unsupported: {
    sr: 'Подсетнике приказује само апликација за телефон.',
    en: 'Only the phone app can show reminders.',
  },
  allow: {sr: 'Дозволи', en: 'Allow'},
  openSettings: {sr: 'Отвори подешавања', en: 'Open settings'},
  offer: {sr: 'Подсетник за обнову', en: 'Renewal reminder'},
  offerDetail: {sr: '30 и 7 дана пре истека', en: '30 and 7 days before the end'},

  byMail: {sr: 'Е-поштом', en: 'By e-mail'},
  mailTo: {sr: 'Шаљи подсетнике за обнову на {{email}}', en: 'Send renewal reminders to {{email}}'},
  stopMail: {sr: 'Искључи подсетнике е-поштом', en: 'Stop reminders by e-mail'},
  mailStopped: {
    sr: 'Подсетници више неће стизати на ту адресу.',
    en: 'No more reminders will go to that address.',
  },
})
