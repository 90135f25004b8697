import {defineTexts} from './define'

export const cameras = defineTexts({
  belgrade: {sr: 'Београд', en: 'Belgrade'},
  border: {sr: 'Гранични прелази', en: 'Border crossings'},
  none: {sr: 'Још нема камера', en: 'No cameras yet'},
  connecting: {sr: 'Повезивање…', en: 'Connecting…'},
  live: {sr: 'Уживо', en: 'Live'},
  offline: {sr: 'Ван мреже', en: 'Offline'},
  offlineText: {
    sr: 'Пренос уживо тренутно није доступан. Слика са камере се освежава сваког минута.',
    en: 'The live stream is not available right now. The snapshot is refreshed every minute.',
  },
  cannotPlay: {
    sr: 'Овај прегледач не приказује пренос уживо. Слика са камере се освежава сваког минута.',
    en: 'This browser cannot play the live stream. The snapshot is refreshed every minute.',
  },
  snapshotOf: {sr: 'Слика са камере {{name}}', en: 'Snapshot from {{name}}'},
  noSnapshot: {sr: 'Нема слике', en: 'No snapshot'},
})
