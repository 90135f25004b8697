import {defineTexts} from './define'

export const account = defineTexts({
  guest: {sr: 'Гост', en: 'Guest'},
  guestText: {
    sr: 'Помоћ, мапа и паркинг раде и без налога.',
    en: 'Help, the map and parking work without an account.',
  },
  benefit: {
    sr: 'Уз налог купујете осигурање и чланство, а возила и историја помоћи доступни су вам на сваком телефону.',
    en: 'With an account you can buy insurance and membership, and your vehicles and help history follow you to any phone.',
  },
  memberNumber: {sr: 'Број члана: {{number}}', en: 'Member number: {{number}}'},
  language: {sr: 'Језик', en: 'Language'},
  settings: {sr: 'Подешавања налога', en: 'Account settings'},

  name: {sr: 'Име и презиме', en: 'Full name'},
  email: {sr: 'Е-пошта', en: 'E-mail'},
  password: {sr: 'Лозинка', en: 'Password'},
  currentPassword: {sr: 'Тренутна лозинка', en: 'Current password'},
  newPassword: {sr: 'Нова лозинка', en: 'New password'},
  passwordHint: {sr: 'Најмање {{length}} знакова.', en: 'At least {{length}} characters.'},
  showPassword: {sr: 'Прикажи лозинку', en: 'Show the password'},
  hidePassword: {sr: 'Сакриј лозинку', en: 'Hide the password'},
  needsConnection: {
    sr: 'За ово је потребна веза са интернетом. Повежите се и покушајте поново.',
    en: 'This needs an internet connection. Try again when you have one.',
  },

  welcome: {sr: 'Добро дошли', en: 'Welcome'},
  signIn: {sr: 'Пријави се', en: 'Sign in'},
  signInWith: {sr: 'Настави преко: {{provider}}', en: 'Continue with {{provider}}'},
  providerFailed: {
    sr: 'Пријава преко спољног налога није успела. Проверите везу и покушајте поново.',
    en: 'Signing in with the provider did not work. Check your connection and try again.',
  },
  forgot: {sr: 'Заборавили сте лозинку?', en: 'Forgot your password?'},
  register: {sr: 'Направи налог', en: 'Create an account'},

  forgotText: {
    sr: 'Унесите адресу свог налога и послаћемо вам линк за нову лозинку.',
    en: 'Enter your account’s address, and we will send you a link to set a new password.',
  },
  sendLink: {sr: 'Пошаљи линк', en: 'Send the link'},
  linkSent: {sr: 'Проверите е-пошту', en: 'Check your e-mail'},
  linkSentText: {
    sr: 'Ако постоји налог са адресом {{email}}, линк је послат. Важи сат времена.',
    en: 'If {{email}} has an account, the link is on its way. It works for an hour.',
  },
  brokenLink: {sr: 'Овај линк не важи', en: 'This link does not work'},
  newLink: {sr: 'Затражи нови линк', en: 'Ask for a new link'},
  savePassword: {sr: 'Сачувај лозинку', en: 'Save the password'},
  otherDevices: {
    sr: 'Бићете одјављени на свим другим уређајима.',
    en: 'You will be signed out on all other devices.',
  },
  passwordChanged: {sr: 'Лозинка је промењена', en: 'Your password is changed'},
  done: {sr: 'Готово', en: 'Done'},

  resetFor: {sr: 'Нова лозинка за налог {{email}}', en: 'A new password for {{email}}'},
  signInHere: {
    sr: 'Пријави ме на овом уређају као {{email}}',
    en: 'Sign me in on this device as {{email}}',
  },
  replacesUser: {
    sr: 'Налог {{email}} биће одјављен, а његови подаци уклоњени са овог уређаја.',
    en: '{{email}} will be signed out, and their data removed from this device.',
  },
  signedInAs: {sr: 'Пријављени сте као {{email}}', en: 'You are signed in as {{email}}'},
  outcomeUnknown: {
    sr: 'Одговор није стигао, па не знамо да ли је ово већ обављено. Притисните дугме поново да проверимо.',
    en: 'No answer came, so we do not know whether this has gone through. Press the button again to find out.',
  },
  privacy: {sr: 'Обавештење о приватности', en: 'Privacy notice'},
  openAccount: {sr: 'Отвори налог', en: 'Open Account'},

  unconfirmed: {
    sr: 'Потврдите адресу е-поште, да би вам стизале потврде о плаћању и линк за нову лозинку.',
    en: 'Confirm your e-mail address, so that receipts and password links reach you.',
  },
  confirmationSent: {
    sr: 'Отворите линк који шаљемо на {{email}} да потврдите адресу. Важи седам дана.',
    en: 'Open the link that we are sending to {{email}} to confirm the address. It works for seven days.',
  },
  confirmTitle: {sr: 'Да ли је ово ваш налог?', en: 'Is this your account?'},
  confirmText: {
    sr: 'Потврдите само ако сте ви у апликацији унели адресу {{email}}',
    en: 'Confirm only if it was you who entered {{email}} in the app.',
  },
  confirm: {sr: 'Потврди адресу', en: 'Confirm the address'},
  confirmed: {sr: 'Адреса је потврђена', en: 'The address is confirmed'},
  confirmedText: {
    sr: 'Адреса вашег налога је {{email}}',
    en: 'Your account’s address is {{email}}',
  },
  newEmail: {sr: 'Нова адреса е-поште', en: 'New e-mail address'},
  changeEmailText: {
    sr: 'На нову адресу шаљемо линк. Док га не отворите, важи {{email}}',
    en: 'We send a link to the new address. Until you open it, {{email}} stays in use.',
  },
  change: {sr: 'Промени', en: 'Change'},
  receiptTo: {sr: 'Потврда о плаћању стиже на {{email}}', en: 'The receipt goes to {{email}}'},
  receiptToUnconfirmed: {
    sr: 'Потврда о плаћању стиже на {{email}} (адреса још није потврђена).',
    en: 'The receipt goes to {{email}} (not confirmed yet).',
  },

  cardNeedsAccount: {
    sr: 'Картица се повезује са бесплатним налогом у апликацији. Ако га немате, направите га: ваш број и чланство остају.',
    en: 'A card is linked to a free account in the app. If you have none, make one: your number and membership stay.',
  },
  linkCardText: {
    sr: 'Повежите чланску карту са налогом. Задржавате свој број и све што сте платили.',
    en: 'Link your member card to this account. You keep your number and all the time you have paid for.',
  },
  cardNumber: {sr: 'Број члана са картице', en: 'Member number on the card'},
  birthDate: {sr: 'Датум рођења', en: 'Date of birth'},
  birthDateHint: {sr: 'Дан, месец и година: 05.03.1968', en: 'Day, month and year: 05.03.1968'},
  linkCard: {sr: 'Повежи картицу', en: 'Link the card'},
  cardMailText: {
    sr: 'Уместо датума, можете да користите линк послат на адресу коју сте оставили савезу.',
    en: 'In place of the date, you can use a link sent to the address that you gave the association.',
  },
  cardMail: {sr: 'Пошаљи ми линк', en: 'Send me a link'},
  cardMailSent: {
    sr: 'Ако савез има адресу за картицу {{memberNumber}} и она још није повезана, линк је послат тамо. Важи један дан.',
    en: 'If the association has an address for card {{memberNumber}} and it is not linked yet, the link is on its way there. It works for a day.',
  },
  cardQuestion: {sr: 'Повезати картицу?', en: 'Link this card?'},
  cardQuestionText: {
    sr: 'Картица {{memberNumber}} биће повезана са налогом {{email}}. Наставите само ако је тај налог ваш.',
    en: 'Card {{memberNumber}} will be linked to the account {{email}}. Go on only if that account is yours.',
  },
  cardLinked: {sr: 'Картица је повезана', en: 'Your card is linked'},
  cardLinkedText: {
    sr: 'Налази се у одељку Чланство, где можете и да је обновите.',
    en: 'You will find it under Membership, where you can also renew it.',
  },

  signInFirst: {sr: 'Нисте пријављени', en: 'You are not signed in'},
  expired: {
    sr: 'Пријава је истекла. Пријавите се поново да бисте видели своја возила и историју и послали измене које чекају.',
    en: 'Your session has ended. Sign in again to see your vehicles and history and to send any changes that wait.',
  },
  signOut: {sr: 'Одјави се', en: 'Sign out'},
  signOutTitle: {sr: 'Желите да се одјавите?', en: 'Sign out?'},
  signOutText: {
    sr: 'Возила, историја помоћи и подаци о паркирању бришу се са овог телефона. Оно што је сачувано на налогу остаје тамо.',
    en: 'Your vehicles, help history and parking leave this phone. What is saved in your account stays there.',
  },
  signOutUnsent: {
    sr: {
      one: '{{count}} измена још није сачувана на налогу и биће изгубљена.',
      few: '{{count}} измене још нису сачуване на налогу и биће изгубљене.',
      other: '{{count}} измена још није сачувано на налогу и биће изгубљено.',
    },
    en: {
      one: '{{count}} change has not reached your account and will be lost.',
      other: '{{count}} changes have not reached your account and will be lost.',
    },
  },

  waiting: {
    sr: {
      one: '{{count}} измена је сачувана на телефону и биће пренета на налог чим се веза успостави.',
      few: '{{count}} измене су сачуване на телефону и биће пренете на налог чим се веза успостави.',
      other:
        '{{count}} измена је сачувано на телефону и биће пренето на налог чим се веза успостави.',
    },
    en: {
      one: '{{count}} change is saved on this phone and will reach your account once there is a connection.',
      other:
        '{{count}} changes are saved on this phone and will reach your account once there is a connection.',
    },
  },
  saveVehicleRefused: {
    sr: 'Возило {{subject}} није сачувано на налогу',
    en: '{{subject}} is not saved to your account',
  },
  deleteVehicleRefused: {
    sr: 'Возило {{subject}} није обрисано са налога',
    en: '{{subject}} is not deleted from your account',
  },
  addHelpRequestRefused: {
    sr: 'Запис из историје ({{subject}}) је само на овом телефону',
    en: 'The history entry of {{subject}} is only on this phone',
  },
  deletedElsewhere: {
    sr: 'Обрисано је на другом уређају. Ако вам и даље треба, додајте га поново.',
    en: 'It was deleted on another device. If you still need it, add it again.',
  },

  deleteTitle: {sr: 'Брисање је трајно', en: 'This cannot be undone'},
  whatGoes: {sr: 'Шта се брише', en: 'What is deleted'},
  goesAccount: {
    sr: 'Ваш налог, име и адреса е-поште',
    en: 'Your account, name and e-mail address',
  },
  goesRecords: {
    sr: 'Возила и историја помоћи, са сервера и са овог телефона',
    en: 'Your vehicles and help history, from the server and from this phone',
  },
  goesMembership: {
    sr: 'Чланство и чланска карта у апликацији',
    en: 'Your membership and its card in the app',
  },
  whatStays: {sr: 'Шта осигуравач задржава', en: 'What the insurer keeps'},
  staysPolicies: {
    sr: 'Плаћене полисе и даље важе. Осигуравач их чува, са именом осигураника и регистарском ознаком, без везе са налогом.',
    en: 'Paid policies stay in force. The insurer keeps them, with the insured name and the plate, unlinked from the account.',
  },
  staysAdvice: {
    sr: 'Више их нећете видети у апликацији, па прво сачувајте потврде.',
    en: 'You will no longer see them in the app, so save their certificates first.',
  },
  deleteAccount: {sr: 'Обриши налог', en: 'Delete the account'},
  deleteQuestion: {sr: 'Трајно обрисати налог?', en: 'Delete the account for good?'},
  deleteText: {
    sr: 'Бришу се налог {{email}}, возила и историја помоћи. Плаћене полисе остају код осигуравача.',
    en: 'The account {{email}}, its vehicles and its help history go. The insurer keeps paid policies.',
  },
  deleted: {sr: 'Налог је обрисан', en: 'The account is deleted'},
})
