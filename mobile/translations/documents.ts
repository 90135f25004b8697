import {defineTexts} from './define'

export const documents = defineTexts({
  intro: {
    sr: 'Шта вам треба за вожњу у иностранству и где се издаје.',
    en: 'What you need for driving abroad, and where to get it.',
  },
  emptyTitle: {sr: 'Још нема упутстава', en: 'No guides yet'},
  emptyText: {
    sr: 'За документа се распитајте у пословници савеза.',
    en: 'Ask about documents at one of the association’s offices.',
  },
  fee: {sr: 'Накнада', en: 'Fee'},
  feeUnknown: {sr: 'Питајте у пословници', en: 'Ask at the office'},
  required: {sr: 'Шта је потребно', en: 'What to bring'},
  offices: {sr: 'Где се издаје', en: 'Issuing offices'},
  guide: {sr: 'Упутство', en: 'Guide'},
  backToGuide: {sr: 'Назад на упутство', en: 'Back to the guide'},
  address: {sr: 'Адреса', en: 'Address'},
  hours: {sr: 'Радно време', en: 'Opening hours'},
})
