import {defineTexts} from './define'

export const parking = defineTexts({
  signZone: {sr: 'Паркинг, број {{number}}', en: 'Parking, number {{number}}'},
  dayTicket: {sr: 'Дневна карта', en: 'Day ticket'},
  until: {sr: 'до {{time}}', en: 'until {{time}}'},
  since: {sr: 'од {{time}}', en: 'from {{time}}'},
  reminderChannel: {sr: 'Подсетници за паркинг', en: 'Parking reminders'},
  reminderTitle: {sr: 'Паркинг истиче у {{time}}', en: 'Parking ends at {{time}}'},
})
