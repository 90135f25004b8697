import {defineTexts} from './define'

export const location = defineTexts({
  searching: {sr: 'Тражимо вашу локацију…', en: 'Finding your location…'},
  searchingAdvice: {sr: 'Не морате да чекате.', en: 'No need to wait.'},
  good: {sr: 'Ваша локација', en: 'Your location'},
  weak: {sr: 'Слаб GPS сигнал', en: 'Weak GPS signal'},
  weakAdvice: {
    sr: 'Локација није прецизна. Опишите и речима где сте.',
    en: 'This position is rough. Describe where you are as well.',
  },
  stale: {sr: 'Локација од пре {{minutes}} min', en: 'Location from {{minutes}} min ago'},
  staleAdvice: {
    sr: 'Ако сте се у међувремену померили, опишите где сте сада.',
    en: 'If you have moved since, describe where you are now.',
  },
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
    sr: 'Потребна је да би вас помоћ нашла. Дозволите је, опишите где сте или позовите центар.',
    en: 'Help needs it to find you. Allow it, describe where you are, or call the center.',
  },
  blocked: {sr: 'Приступ локацији је блокиран', en: 'Location is blocked'},
  blockedAdvice: {
    sr: 'Локација је потребна да би вас помоћ нашла. Дозволите је у подешавањима, опишите где сте или позовите центар.',
    en: 'Help needs your location to find you. Allow it in Settings, describe where you are, or call the center.',
  },
  noFix: {sr: 'Нема GPS сигнала', en: 'No GPS signal'},
  noFixAdvice: {
    sr: 'И даље тражимо. Опишите где сте или позовите центар.',
    en: 'Still searching. Describe where you are, or call the center.',
  },
  accuracy: {sr: '± {{metres}} m', en: '± {{metres}} m'},
  accuracyUnknown: {sr: 'Тачност непозната', en: 'Accuracy unknown'},
  allow: {sr: 'Дозволи локацију', en: 'Allow location'},
  openSettings: {sr: 'Отвори подешавања', en: 'Open Settings'},
  searchAgain: {sr: 'Тражи поново', en: 'Search again'},
})
