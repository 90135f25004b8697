import {defineTexts} from './define'

export const parking = defineTexts({
  findTown: {sr: 'Место', en: 'Town'},
  findTownExample: {sr: 'Претрага по називу', en: 'Search by name'},
  noTown: {
    sr: 'Тог места нема на списку. Изаберите „Друго место“.',
    en: 'That town is not listed. Choose “Another town”.',
  },
  otherTown: {sr: 'Друго место', en: 'Another town'},
  otherTownHint: {sr: 'Унесите кратки број са табле', en: 'Type the short number on the sign'},
  changeTown: {sr: 'Промени место', en: 'Change town'},
  signNumber: {sr: 'Кратки број са табле', en: 'Short number on the sign'},
  signIsDayTicket: {sr: 'Ово је број за дневну карту', en: 'This number is for a day ticket'},
  signZone: {sr: 'Паркинг, број {{number}}', en: 'Parking, number {{number}}'},

  zone: {sr: 'Зона', en: 'Zone'},
  hourlyPrice: {sr: 'Цена по сату', en: 'Price per hour'},
  dayTicket: {sr: 'Дневна карта', en: 'Day ticket'},
  nextPrice: {sr: 'Сваки следећи SMS', en: 'Each further SMS'},
  thenPrice: {sr: 'затим {{price}}', en: 'then {{price}}'},
  atMost: {sr: 'највише {{period}}', en: 'max {{period}}'},
  oneSms: {sr: 'Један SMS важи', en: 'One SMS buys'},
  assumed: {sr: 'Није познато; рачунамо {{period}}', en: 'Not known; we count {{period}}'},
  maximum: {sr: 'Најдуже задржавање', en: 'Maximum stay'},
  unlimited: {sr: 'Без ограничења', en: 'No limit'},
  hours: {sr: 'Наплата (време у Србији)', en: 'Charging (Serbian time)'},
  shortNumber: {sr: 'Кратки број', en: 'Short number'},
  checkedOn: {sr: 'Подаци проверени', en: 'Data checked'},
  unknown: {sr: 'Није познато', en: 'Not known'},
  unknownPrice: {sr: 'Цена није позната', en: 'Price not known'},

  noPlate: {sr: 'Изаберите возило', en: 'Choose a vehicle'},
  choosePlate: {sr: 'Изаберите или додајте возило.', en: 'Choose or add a vehicle.'},
  pay: {sr: 'Плати SMS-ом', en: 'Pay by SMS'},
  extend: {sr: 'Продужи', en: 'Extend'},
  extension: {sr: 'Продужење', en: 'Extension'},
  until: {sr: 'до {{time}}', en: 'until {{time}}'},
  untilAbout: {sr: 'до око {{time}}', en: 'until about {{time}}'},
  since: {sr: 'од {{time}}', en: 'from {{time}}'},
  replyIsTicket: {
    sr: 'Повратни SMS паркинг сервиса је ваша паркинг карта. Ако не стигне, паркинг није плаћен.',
    en: 'The operator’s reply is your ticket. If none comes, parking is not paid.',
  },
  dayTicketEnd: {
    sr: 'Дневна карта негде важи до краја наплате тог дана, а негде 24 сата. Тачан крај пише у повратној поруци: упишите га за одбројавање и подсетник.',
    en: 'A day ticket lasts until charging ends that day in some towns, and 24 hours in others. The reply gives its end: set it for a countdown and a reminder.',
  },
  hasDayTicket: {
    sr: 'Дневна карта за ово возило је већ плаћена ({{time}}) и можда још важи.',
    en: 'A day ticket for this vehicle was already paid ({{time}}) and may still be valid.',
  },
  startsLater: {
    sr: 'Наплата почиње тек у {{time}}, па плаћено време можда тече од тада. Тачан крај пише у повратној поруци.',
    en: 'Charging starts only at {{time}}, so the paid time may run from then. The reply gives the true end.',
  },
  carriesOver: {
    sr: 'Наплата престаје у {{time}}, па се преостали минути можда преносе на следећи дан наплате. Тачан крај пише у повратној поруци.',
    en: 'Charging ends at {{time}}, so the minutes left may carry over to the next charging day. The reply gives the true end.',
  },
  atMaximum: {
    sr: 'Још један SMS прелази најдуже задржавање у овој зони. Паркинг сервис може да га одбије или да напише казну.',
    en: 'Another SMS goes past this zone’s maximum stay. The operator may refuse it or fine you.',
  },
  demoNumber: {
    sr: 'Демо: SMS иде на измишљен број и не плаћа паркинг.',
    en: 'Demo: the SMS goes to a fictional number and pays for no parking.',
  },

  isEstimate: {
    sr: 'Крај је наша процена. Важи повратни SMS паркинг сервиса; ако не стигне, паркинг није плаћен.',
    en: 'The end is our estimate. The operator’s reply is your ticket; if none comes, parking is not paid.',
  },
  endFromReply: {sr: 'Крај сте уписали из повратне поруке.', en: 'You set the end from the reply.'},
  setEnd: {sr: 'Упиши крај из поруке', en: 'Set the end from the reply'},
  endTime: {sr: 'Важи до (време у Србији)', en: 'Valid until (Serbian time)'},
  endDay: {sr: 'Дан', en: 'Day'},

  historyHint: {sr: 'За проверу казне или поновно плаћање', en: 'To check a fine, or pay again'},
  historyNote: {
    sr: 'Овај списак постоји само на овом телефону. Доказ о плаћању су повратне поруке паркинг сервиса.',
    en: 'This list exists only on this phone. The operator’s replies are the proof of payment.',
  },
  noHistory: {sr: 'Још нема плаћених паркирања.', en: 'No parking has been paid yet.'},
  smsTo: {sr: 'SMS на {{number}}', en: 'SMS to {{number}}'},
  paidUntil: {sr: 'Плаћено до', en: 'Paid until'},
  estimatedEnd: {sr: 'Плаћено до (процена)', en: 'Paid until (estimate)'},
  payAgain: {sr: 'Плати поново', en: 'Pay again'},
  resume: {sr: 'Врати одбројавање', en: 'Show the countdown'},

  endText: {
    sr: 'Одбројавање и подсетник се уклањају. Плаћено време остаје у историји и важи ако се вратите.',
    en: 'The countdown and the reminder are removed. The paid time stays in the history, and counts if you come back.',
  },
  mayBeLate: {sr: 'Може да закасни', en: 'May come late'},
  end: {sr: 'Заврши', en: 'End'},
  endTitle: {sr: 'Завршити паркирање за {{plate}}?', en: 'End parking for {{plate}}?'},
  reminder: {sr: 'Подсетник', en: 'Reminder'},
  noReminder: {sr: 'Није укључен', en: 'Not set'},
  reminderTitle: {sr: 'Паркинг истиче у {{time}}', en: 'Parking ends at {{time}}'},
})
