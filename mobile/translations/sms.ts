import {defineTexts} from './define'

export const sms = defineTexts({
  question: {sr: 'Да ли сте послали SMS?', en: 'Did you send it?'},
  yes: {sr: 'Да, послат је', en: 'Yes, I sent it'},
  no: {sr: 'Није послат', en: 'No'},
  cannotText: {
    sr: 'Овај уређај не може да шаље SMS. Пошаљите овај текст са другог телефона.',
    en: 'This device cannot text. Send this from another phone.',
  },
  notOpened: {
    sr: 'Ако се апликација за поруке не отвара, пошаљите овај текст сами.',
    en: 'If your messaging app does not open, send this text yourself.',
  },
  sentByHand: {sr: 'Порука је послата', en: 'I sent it'},
  number: {sr: 'Број', en: 'Number'},
  copy: {sr: 'Копирај текст', en: 'Copy text'},
  copied: {sr: 'Копирано', en: 'Copied'},
})
