import {defineTexts} from './define'

export const common = defineTexts({
  back: {sr: 'Назад', en: 'Back'},
  close: {sr: 'Затвори', en: 'Close'},
  cancel: {sr: 'Одустани', en: 'Cancel'},
  save: {sr: 'Сачувај', en: 'Save'},
  delete: {sr: 'Обриши', en: 'Delete'},
  retry: {sr: 'Покушај поново', en: 'Try again'},
  retryShort: {sr: 'Понови', en: 'Retry'},
  loading: {sr: 'Учитавање', en: 'Loading'},
  notLoaded: {sr: 'Подаци нису учитани', en: 'This did not load'},
  notFound: {sr: 'Ова ставка више не постоји', en: 'This item no longer exists'},
  unreachable: {sr: 'Нема везе са сервером.', en: 'No connection to the server.'},
  timeout: {sr: 'Сервер споро одговара.', en: 'The server is slow to answer.'},
  outage: {sr: 'Наш сервер тренутно не ради.', en: 'Our server is not working right now.'},
  unreadable: {
    sr: 'За ово је потребна новија верзија апликације.',
    en: 'This needs a newer version of the app.',
  },
  unexpected: {
    sr: 'Нешто није у реду. Покушајте поново.',
    en: 'Something went wrong. Please try again.',
  },
  lastUpdated: {sr: 'Последње ажурирање: {{time}}.', en: 'Last updated {{time}}.'},
  sampleContent: {sr: 'Демо: подаци су само пример.', en: 'Demo: this is sample content.'},
  saveFailed: {
    sr: 'Меморија телефона је пуна, па последње измене нису сачуване. Ослободите простор.',
    en: 'The phone’s storage is full, so your latest changes are not saved. Free some space.',
  },
  discardTitle: {sr: 'Одбацити измене?', en: 'Discard your changes?'},
  discardText: {sr: 'Оно што сте унели није сачувано.', en: 'What you typed is not saved.'},
  discard: {sr: 'Одбаци', en: 'Discard'},
  crashed: {sr: 'Апликација је наишла на грешку', en: 'The app ran into an error'},
  crashedAdvice: {
    sr: 'Ако вам треба помоћ на путу, позовите оперативни центар.',
    en: 'If you need help on the road, call the operations center.',
  },
})
