import {defineTexts} from './define'

export const vehicles = defineTexts({
  one: {sr: 'Возило', en: 'Vehicle'},
  add: {sr: 'Додај возило', en: 'Add vehicle'},
  edit: {sr: 'Измена возила', en: 'Edit vehicle'},
  emptyTitle: {sr: 'Још нема возила', en: 'No vehicles yet'},
  emptyText: {
    sr: 'Сачувајте ознаку једном и користите је за помоћ, паркинг и осигурање.',
    en: 'Save a plate once, and use it for help, parking and insurance.',
  },
  plate: {sr: 'Регистарска ознака', en: 'Plate'},
  savedAs: {sr: 'Чува се као {{plate}}', en: 'Will be saved as {{plate}}'},
  sentAs: {
    sr: 'У поруку иде {{plate}}, али се не чува.',
    en: '{{plate}} goes in the message, but is not saved.',
  },
  readBySound: {
    sr: 'Прочитано као {{plate}}. Ако на таблици пише {{otherReading}}, означите да је страна.',
    en: 'Read as {{plate}}. If the plate shows {{otherReading}}, tick that it is foreign.',
  },
  readByShape: {
    sr: 'Прочитано као {{plate}}. Ако на таблици пише {{otherReading}}, унесите је латиницом.',
    en: 'Read as {{plate}}. If the plate shows {{otherReading}}, type it in Latin letters.',
  },
  description: {sr: 'Боја и модел (необавезно)', en: 'Colour and model (optional)'},
  descriptionExample: {sr: 'сиви Golf 7', en: 'grey Golf 7'},
  descriptionHint: {
    sr: 'Иде у поруку за помоћ, да би вас патрола препознала.',
    en: 'Goes in a help message, so that the patrol knows the car.',
  },
  foreign: {
    sr: 'Страна или друга ознака (мотоцикл, приколица)',
    en: 'Foreign or other plate (motorcycle, trailer)',
  },
  foreignShort: {sr: 'Страна или друга ознака', en: 'Foreign or other plate'},
  nickname: {sr: 'Назив (необавезно)', en: 'Nickname (optional)'},
  deleteTitle: {sr: 'Обрисати {{plate}}?', en: 'Delete {{plate}}?'},
  deleteText: {
    sr: 'Ознака остаје у историји помоћи и на полисама.',
    en: 'The plate stays in your help history and on policies.',
  },
})
