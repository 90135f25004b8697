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
  unsentOfExpired: {
    sr: 'На овом телефону чекају измене за налог чија је пријава истекла. Пријава на други налог их брише.',
    en: 'Changes for the account whose session ended are waiting on this phone. Signing in to another account erases them.',
  },
  adopt: {sr: 'Додај на налог', en: 'Add to my account'},
})
