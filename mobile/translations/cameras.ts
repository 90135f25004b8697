import {defineTexts} from './define'

export const cameras = defineTexts({
  belgrade: {sr: 'Београд', en: 'Belgrade'},
  border: {sr: 'Гранични прелази', en: 'Border crossings'},
  other: {sr: 'Остале камере', en: 'Other cameras'},
  none: {sr: 'Још нема камера', en: 'No cameras yet'},
  connecting: {sr: 'Повезивање…', en: 'Connecting…'},
  live: {sr: 'Уживо', en: 'Live'},
  offline: {sr: 'Ван мреже', en: 'Offline'},
  offlineText: {
    sr: 'Пренос уживо тренутно није доступан.',
    en: 'The live stream is not available right now.',
  },
  cannotPlay: {
    sr: 'Овај прегледач не приказује пренос уживо.',
    en: 'This browser cannot play the live stream.',
  },
  refreshed: {
    sr: 'Слика са камере се освежава сваког минута.',
    en: 'The snapshot is refreshed every minute.',
  },
  fetched: {sr: 'Преузето {{time}}', en: 'Fetched {{time}}'},
  liveOnly: {sr: 'Само пренос уживо', en: 'Live stream only'},
  snapshotOf: {sr: 'Слика са камере {{name}}', en: 'Snapshot from {{name}}'},
  noSnapshot: {sr: 'Нема слике', en: 'No snapshot'},
})
