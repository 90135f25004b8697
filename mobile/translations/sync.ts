import {defineTexts} from './define'

export const sync = defineTexts({
  serverFailed: {
    sr: 'Наш сервер није успео да обради измену. Она остаје на овом телефону.',
    en: 'Our server failed to process the change. It stays on this phone.',
  },
  guestRecords: {
    sr: 'На овом телефону су возила или захтеви за помоћ сачувани без налога. Ако су ваши, додајте их на свој налог.',
    en: 'This phone has vehicles or help requests saved without an account. If they are yours, add them to your account.',
  },
  adopt: {sr: 'Додај на налог', en: 'Add to my account'},
})
