import {defineTexts} from './define'

export const location = defineTexts({
  searching: {sr: 'Тражимо вашу локацију…', en: 'Finding your location…'},
  searchingAdvice: {sr: 'Не морате да чекате.', en: 'No need to wait.'},
  good: {sr: 'Ваша локација', en: 'Your location'},
  weak: {sr: 'Слаб GPS сигнал', en: 'Weak GPS signal'},
  stale: {sr: 'Локација од пре {{age}}', en: 'Location from {{age}} ago'},
  staleThen: {sr: 'Локација је била стара {{age}}', en: 'Location was {{age}} old'},
  staleAdvice: {
    sr: 'Ако сте се померили, опишите где сте.',
    en: 'If you have moved, say where to.',
  },
  ageUnknown: {sr: 'Старост локације непозната', en: 'Location of unknown age'},
  minutes: {sr: '{{count}} min', en: '{{count}} min'},
  hours: {sr: '{{count}} h', en: '{{count}} h'},
  days: {
    sr: {one: '{{count}} дан', few: '{{count}} дана', other: '{{count}} дана'},
    en: {one: '{{count}} day', other: '{{count}} days'},
  },
  // "Of the place X" spares declining five hundred names.
  near: {sr: '{{km}} km {{side}} од места {{place}}', en: '{{km}} km {{side}} of {{place}}'},
  n: {sr: 'северно', en: 'north'},
  ne: {sr: 'североисточно', en: 'north-east'},
  e: {sr: 'источно', en: 'east'},
  se: {sr: 'југоисточно', en: 'south-east'},
  s: {sr: 'јужно', en: 'south'},
  sw: {sr: 'југозападно', en: 'south-west'},
  w: {sr: 'западно', en: 'west'},
  nw: {sr: 'северозападно', en: 'north-west'},
  approximate: {sr: 'Само приближна локација', en: 'Approximate location only'},
  approximateAdvice: {
    sr: 'Дозволите прецизну локацију у подешавањима или опишите где сте.',
    en: 'Allow precise location in Settings, or describe where you are.',
  },
  servicesOff: {sr: 'Локација је искључена', en: 'Location is switched off'},
  servicesOffAdvice: {
    sr: 'Укључите је да би вас помоћ нашла, или опишите где сте.',
    en: 'Switch it on so that help can find you, or describe where you are.',
  },
  denied: {sr: 'Локација није дозвољена', en: 'Location is not allowed'},
  deniedAdvice: {
    sr: 'Потребна је да би вас помоћ нашла. Дозволите је или опишите где сте.',
    en: 'Help needs it to find you. Allow it, or say where you are.',
  },
  blocked: {sr: 'Приступ локацији је блокиран', en: 'Location is blocked'},
  blockedAdvice: {
    sr: 'Да би вас помоћ нашла, дозволите га у подешавањима или опишите где сте.',
    en: 'Help needs it to find you. Allow it in Settings, or say where you are.',
  },
  noFix: {sr: 'Нема GPS сигнала', en: 'No GPS signal'},
  noFixAdvice: {
    sr: 'И даље тражимо. Опишите где сте или позовите центар.',
    en: 'Still searching. Describe where you are, or call the center.',
  },
  credit: {sr: 'Имена места: GeoNames, CC BY 4.0', en: 'Place names: GeoNames, CC BY 4.0'},
  accuracy: {sr: '± {{metres}} m', en: '± {{metres}} m'},
  accuracyUnknown: {sr: 'Тачност непозната', en: 'Accuracy unknown'},
  allow: {sr: 'Дозволи локацију', en: 'Allow location'},
  openSettings: {sr: 'Отвори подешавања', en: 'Open Settings'},
  searchAgain: {sr: 'Тражи поново', en: 'Search again'},
})
