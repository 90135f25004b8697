import {defineTexts} from './define'

export const tabs = defineTexts({
  Home: {sr: 'Почетна', en: 'Home'},
  Map: {sr: 'Мапа', en: 'Map'},
  Help: {sr: 'Помоћ', en: 'Help'},
  Insurance: {sr: 'Осигурање', en: 'Insurance'},
})

export const screens = defineTexts({
  Home: {sr: 'Помоћ на путу', en: 'Roadside Help'},
  Map: {sr: 'Мапа путева', en: 'Road Map'},
  Help: {sr: 'Помоћ', en: 'Help'},
  Insurance: {sr: 'Осигурање', en: 'Insurance'},
  HelpHistory: {sr: 'Историја помоћи', en: 'Help history'},
  HelpEntry: {sr: 'Захтев за помоћ', en: 'Help request'},
  Vehicles: {sr: 'Возила', en: 'Vehicles'},
  Vehicle: {sr: 'Возило', en: 'Vehicle'},
  Info: {sr: 'Информације', en: 'Info'},
  Cameras: {sr: 'Камере', en: 'Cameras'},
  Camera: {sr: 'Камера', en: 'Camera'},
  Parking: {sr: 'Паркинг', en: 'Parking'},
  Documents: {sr: 'Документа', en: 'Documents'},
  Guide: {sr: 'Документ', en: 'Document'},
  Product: {sr: 'Осигурање', en: 'Insurance'},
  Compare: {sr: 'Поређење', en: 'Compare'},
  Purchase: {sr: 'Куповина полисе', en: 'Buy a policy'},
  Policies: {sr: 'Моје полисе', en: 'My policies'},
  Policy: {sr: 'Полиса', en: 'Policy'},
  Payment: {sr: 'Плаћање', en: 'Payment'},
  Membership: {sr: 'Чланство', en: 'Membership'},
  Account: {sr: 'Налог', en: 'Account'},
  SignIn: {sr: 'Пријава', en: 'Sign in'},
  Register: {sr: 'Нови налог', en: 'New account'},
  ForgotPassword: {sr: 'Заборављена лозинка', en: 'Forgotten password'},
  ResetPassword: {sr: 'Нова лозинка', en: 'New password'},
  ChangePassword: {sr: 'Промена лозинке', en: 'Change password'},
  DeleteAccount: {sr: 'Брисање налога', en: 'Delete account'},
})
