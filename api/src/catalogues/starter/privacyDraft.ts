import type {StoredNoticeSection} from '@roadside/core/content/kinds/privacyNotice'

// The facts of docs/running/privacy.md, as a driver reads them. Change the two together.

export const PRIVACY_DRAFT: StoredNoticeSection[] = [
  {
    id: 'draft',
    title: {sr: 'Ово је нацрт', en: 'This is a draft'},
    body: {
      sr: 'Овде пише шта апликација ради са вашим подацима. Удружење још треба да дода правни основ обраде, рок чувања резервних копија и начин на који остварујете своја права.',
      en: 'It says what the app does with your data. The association has yet to add the legal grounds, how long backups are kept, and how you exercise your rights.',
    },
  },
  {
    id: 'location',
    title: {sr: 'Локација и праћење', en: 'Location and tracking'},
    body: {
      sr: `Апликација нема аналитику ни огласне мреже. Локацију чита само док је отворена. Нашем серверу је шаље само уз захтев за помоћ, и то када сте пријављени.`,
      en: `The app has no analytics and no ad network. It reads your location only while it is open. Our server receives it only with a help request, and only when you are signed in.`,
    },
  },
  {
    id: 'phone',
    title: {sr: 'Шта остаје на телефону', en: 'What stays on your phone'},
    body: {
      sr: `- Пријава и копија података са налога, док се не одјавите.
- Возила и историја помоћи, са положајем и напоменама, док их не обришете или се не одјавите. Ако нисте пријављени, не шаљу се нашем серверу; када се пријавите, додају се налогу.
- Паркирања, са регистарском ознаком. Она се никада не шаљу нашем серверу.
- Језик и подаци о путевима, док не уклоните апликацију.`,
      en: `- Your sign-in and a copy of your account’s data, until you sign out.
- Vehicles and help history, with positions and notes, until you delete them or sign out. A guest’s are not sent to our server; when you sign in, they join your account.
- Parking sessions, with the plate. They are never sent to our server.
- Your language and the road information, until you remove the app.`,
    },
  },
  {
    id: 'account',
    title: {sr: 'Шта чувамо док имате налог', en: 'What we keep while you have an account'},
    body: {
      sr: `- Адресу е-поште, име, језик, члански број и податке за пријаву. Саму лозинку не чувамо, већ само њен отисак.
- Ваша возила.
- Захтеве за помоћ: положај, место, напомену, регистарску ознаку и текст поруке.
- Чланство и неплаћене полисе.

Све ово се брише када у апликацији обришете налог. Запослени у подршци виде ваше чланство, полисе и плаћања, и сваки увид се бележи. Не виде историју помоћи ни положаје.`,
      en: `- Your e-mail address, name, language, member number and sign-in details. We keep only a hash of the password.
- Your vehicles.
- Help requests: the position, place, note, plate and the message’s text.
- Your membership, and unpaid policies.

All of this is erased when you delete your account in the app. Support staff can see your membership, policies and payments, and each look is recorded. They cannot see your help history or positions.`,
    },
  },
  {
    id: 'after-deletion',
    title: {sr: 'Шта остаје после брисања налога', en: 'What outlives your account'},
    body: {
      sr: `- Издате полисе (име осигураника, регистарска ознака, период и цена) и плаћања (број поруџбине, износ и код одобрења): трајно, без везе са налогом.
- Ваш упис у регистру чланова удружења: име, број, пакет, рок важења и, ако су уписани, адреса е-поште и датум рођења.
- Отисак ваше адресе е-поште, ако смо вам слали подсетнике или сте их искључили.
- Запис о томе шта су запослени тражили и радили у вези са вашим налогом: две године.
- Бројачи покушаја, на пример пријаве: највише 25 сати.
- Поруке е-поште које још нису послате: највише око три дана.
- Резервне копије, док их удружење чува.

Дневници сервера не садрже лозинке, координате ни мрежне адресе возача.`,
      en: `- Issued policies (insured name, plate, period and price) and payments (order number, amount and authorisation code): indefinitely, unlinked from the account.
- Your entry in the association’s register of members: name, number, tier, validity and, where recorded, e-mail address and date of birth.
- A hash of your e-mail address, if we sent you reminders or you turned them off.
- The record of what staff searched for and did about your account: two years.
- Counts of attempts, such as at signing in: at most 25 hours.
- Mail that is not yet sent: about three days at most.
- Backups, for as long as the association keeps them.

The server’s logs hold no passwords, coordinates or drivers’ network addresses.`,
    },
  },
  {
    id: 'recipients',
    title: {sr: 'Ко још добија податке', en: 'Who else receives something'},
    body: {
      sr: `- Оперативни центар и ваш мобилни оператер: поруку или позив за помоћ, са вашим бројем.
- Паркинг сервис и ваш мобилни оператер: регистарску ознаку.
- Осигуравач: податке са издате полисе.
- Процесор плаћања: број поруџбине, износ и опис. Картицу уносите код њега.
- Сервер е-поште: поруке које вам шаљемо.
- Пружалац пријаве, ако га користите: податак да сте се пријавили.
- Гугл, ако се користи његова мапа: захтеве за делове мапе.
- Власници камера: мрежну адресу телефона, чим се прикаже њихов снимак.
- Оглашивач: мрежну адресу телефона, када отворите оглас.`,
      en: `- The operations center and your carrier: the help message or call, with your number.
- The parking operator and your carrier: the plate.
- The insurer: the details of an issued policy.
- The card gateway: the order number, amount and description. You enter your card there.
- The mail server: the mail that we send you.
- The sign-in provider, if you use it: that you signed in.
- Google, where its map is used: requests for parts of the map.
- Camera hosts: your phone’s network address, as soon as their picture is shown.
- An advertiser: your phone’s network address, when you open the ad.`,
    },
  },
]
