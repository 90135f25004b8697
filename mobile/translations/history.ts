import {defineTexts} from './define'

export const history = defineTexts({
  emptyTitle: {sr: 'Још нема захтева', en: 'No requests yet'},
  emptyText: {
    sr: 'Овде ће бити поруке и позиви које упутите оперативном центру.',
    en: 'Your texts and calls to the operations center will be here.',
  },
  askForHelp: {sr: 'Затражи помоћ', en: 'Ask for help'},
  sms: {sr: 'SMS', en: 'SMS'},
  otherChannel: {sr: 'Други начин', en: 'Another way'},
  call: {sr: 'Позив', en: 'Call'},
  time: {sr: 'Време', en: 'Time'},
  channel: {sr: 'Начин', en: 'Channel'},
  coordinates: {sr: 'Координате', en: 'Coordinates'},
  accuracy: {sr: 'Тачност', en: 'Accuracy'},
  place: {sr: 'Место', en: 'Place'},
  whereabouts: {sr: 'Околина', en: 'Area'},
  noPlace: {sr: 'Без локације', en: 'No location'},
  exactText: {sr: 'Текст поруке', en: 'Text of the message'},
  sendAgain: {sr: 'Пошаљи поново', en: 'Send again'},
  sendAgainHint: {
    sr: 'Нова порука носи вашу тренутну локацију.',
    en: 'The new message will carry your current position.',
  },
  share: {sr: 'Подели локацију', en: 'Share location'},
  shareCopied: {sr: 'Локација је копирана.', en: 'The location is copied.'},
  shareFailed: {
    sr: 'Дељење није успело. Препишите координате са екрана.',
    en: 'Sharing failed. Copy the coordinates from the screen.',
  },
  waiting: {sr: 'Док чекате', en: 'While you wait'},
  hazards: {sr: 'Укључите сва четири показивача правца.', en: 'Switch on the hazard lights.'},
  vest: {
    sr: 'Обуците светлоодбојни прслук пре изласка из возила.',
    en: 'Put on the reflective vest before you get out.',
  },
  triangle: {
    sr: 'Поставите сигурносни троугао иза возила.',
    en: 'Set the warning triangle behind the car.',
  },
  barrier: {
    sr: 'Сачекајте иза заштитне ограде, са свим путницима.',
    en: 'Wait behind the barrier, with all passengers.',
  },
  noCallBack: {
    sr: 'Апликација не зна да ли је порука стигла. Ако вас нико не позове за неколико минута, позовите центар.',
    en: 'The app cannot tell whether a message arrived. If no one rings back in a few minutes, call the center.',
  },
  impostors: {
    sr: 'Прихватите само шлеп-службу савеза. Ако нисте сигурни, проверите позивом.',
    en: 'Accept only the association’s tow truck. If in doubt, call to check.',
  },
})
