export const SECTION_TITLES = {
  overview: {sr: 'Преглед', en: 'Overview'},
  waits: {sr: 'Чекања на граници', en: 'Border waits'},
  history: {sr: 'Историја измена', en: 'History'},
  buyers: {sr: 'Купци', en: 'Buyers'},
  accounts: {sr: 'Књиговодство', en: 'Accounts'},
  people: {sr: 'Запослени', en: 'Staff'},
  activity: {sr: 'Дневник приступа', en: 'Access record'},
}

export const ROLE_TITLES = {
  content: {sr: 'Садржај', en: 'Content'},
  support: {sr: 'Подршка', en: 'Support'},
  admin: {sr: 'Администрација', en: 'Administration'},
}
