import {defineTexts} from './define'

// FOR A LAWYER'S READ before release: `policeText`, `statementText` and `injuriesText` state duties
// under Serbia's road safety and compulsory insurance laws. They are model-written and unchecked.
export const accident = defineTexts({
  chip: {sr: 'Саобраћајна незгода', en: 'Accident'},
  title: {sr: 'После незгоде', en: 'After an accident'},
  showSteps: {sr: 'Шта још треба урадити', en: 'What else to do'},
  safety: {sr: 'Обезбедите место', en: 'Make the scene safe'},
  safetyText: {
    sr: 'Угасите мотор, укључите сва четири, обуците прслук и поставите троугао. Склоните све са коловоза.',
    en: 'Engine off, hazard lights on, vest on, triangle out. Get everyone off the road.',
  },
  injuries: {sr: 'Помозите повређенима', en: 'See to the injured'},
  injuriesText: {
    sr: 'Позовите хитну помоћ и останите уз њих. Не померајте их, осим ако прети пожар или нови удар.',
    en: 'Call an ambulance and stay with them. Move them only if fire or traffic threatens.',
  },
  police: {sr: 'Када зовете полицију', en: 'When the police must come'},
  policeText: {
    sr: 'Ако има повређених, ако је штета већа или ако то тражи било који учесник. Зовите и ако је други возач отишао, пио или нема исправе. Сачекајте их и не померајте возила.',
    en: 'If anyone is hurt, the damage is large, or anyone involved asks. Call too if the other driver has left, has been drinking or has no papers. Wait, and leave the cars as they are.',
  },
  statement: {sr: 'Европски извештај о незгоди', en: 'The European accident statement'},
  statementText: {
    sr: 'За мању штету, када се слажете шта се десило: склоните возила, попуните га заједно и обоје потпишите. Свако задржава примерак.',
    en: 'For minor damage, when you agree on what happened: clear the road, fill it in together and both sign. Each keeps a copy.',
  },
  evidence: {sr: 'Фотографишите и запишите', en: 'Photograph and note'},
  evidenceText: {
    sr: 'Пре померања: возила, таблице, оштећења, трагове и знакове. Запишите име, телефон и полису другог возача, и сведоке.',
    en: 'Before anything moves: cars, plates, damage, skid marks and signs. Note the other driver’s name, phone and policy, and any witnesses.',
  },
  insurer: {sr: 'Пријавите штету', en: 'Tell your insurer'},
  insurerText: {
    sr: 'Што пре, и пре поправке возила.',
    en: 'As soon as you can, and before any repair.',
  },
  claims: {sr: 'Пријава штете: {{number}}', en: 'Claims: {{number}}'},
  claimsAbroad: {sr: 'Из иностранства: {{number}}', en: 'From abroad: {{number}}'},
  claimsEmail: {sr: 'Имејл за штете', en: 'Claims e-mail'},
  caveat: {
    sr: 'Подсетник за Србију, не правни савет. У другим земљама правила се разликују.',
    en: 'A reminder for Serbia, not legal advice. Rules differ in other countries.',
  },
})
