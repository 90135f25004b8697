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
  savedAs: {sr: 'Чува се као {{plate}}', en: 'Saved as {{plate}}'},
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
