import {defineTexts} from './define'

export const home = defineTexts({
  helpCaption: {sr: 'SMS са вашом локацијом', en: 'An SMS with your location'},
})
