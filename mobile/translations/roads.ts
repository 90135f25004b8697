import {defineTexts} from './define'

export const roads = defineTexts({
  border: {sr: 'Границе', en: 'Borders'},
  roadwork: {sr: 'Радови', en: 'Road works'},
  trafficStop: {sr: 'Обуставе', en: 'Traffic stops'},
  condition: {sr: 'Стање и затварања', en: 'Closures, conditions'},
  toll: {sr: 'Наплатне станице', en: 'Toll booths'},
  waitUnknown: {sr: 'Непознато', en: 'Unknown'},
  noWait: {sr: 'Без чекања', en: 'No wait'},
  starts: {sr: 'Почиње: {{time}}', en: 'Starts {{time}}'},
  until: {sr: 'До {{time}}', en: 'Until {{time}}'},
})
