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
  oneSms: {sr: 'Један SMS важи', en: 'One SMS buys'},
  assumed: {sr: 'Није познато; рачунамо {{period}}', en: 'Not known; we count {{period}}'},
  maximum: {sr: 'Најдуже задржавање', en: 'Maximum stay'},
  unlimited: {sr: 'Без ограничења', en: 'No limit'},
  hours: {sr: 'Време наплате', en: 'Charging hours'},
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
  since: {sr: 'од {{time}}', en: 'from {{time}}'},
  replyIsTicket: {
    sr: 'Повратни SMS паркинг сервиса је ваша паркинг карта. Ако не стигне, паркинг није плаћен.',
    en: 'The operator’s reply is your ticket. If none comes, parking is not paid.',
  },
  dayTicketEnd: {
    sr: 'Дневна карта негде важи до краја наплате тог дана, а негде 24 сата. Тачан крај пише у повратној поруци, па нема одбројавања ни подсетника.',
    en: 'A day ticket lasts until charging ends that day in some towns, and 24 hours in others. The reply gives its end, so there is no countdown or reminder.',
  },
  hasDayTicket: {
    sr: 'Дневна карта за ово возило је већ плаћена ({{time}}) и можда још важи.',
    en: 'A day ticket for this vehicle was already paid ({{time}}) and may still be valid.',
  },
  outsideHours: {
    sr: 'Сада се паркинг не наплаћује. SMS може да купи први сат следеће наплате.',
    en: 'Parking is not charged now. An SMS may buy the first hour of the next charging day.',
  },
  extendsOutsideHours: {
    sr: 'Плаћено време истиче када се паркинг не наплаћује. Нови SMS може да купи први сат следеће наплате.',
    en: 'Your time ends outside charging hours. Another SMS may buy the first hour of the next charging day.',
  },
  atMaximum: {
    sr: 'Плаћено је најдуже задржавање у овој зони. Померите возило пре истека.',
    en: 'You have paid for this zone’s maximum stay. Move the vehicle before it ends.',
  },
  realSms: {
    sr: 'Демо: овај SMS је прави и биће наплаћен.',
    en: 'Demo: this SMS is real and will be charged.',
  },

  end: {sr: 'Заврши', en: 'End'},
  endTitle: {sr: 'Завршити паркирање за {{plate}}?', en: 'End parking for {{plate}}?'},
  endText: {
    sr: 'Одбројавање и подсетник се уклањају. Новац за преостало време се не враћа.',
    en: 'The countdown and the reminder are removed. The time left is not refunded.',
  },
  reminder: {sr: 'Подсетник', en: 'Reminder'},
  noReminder: {sr: 'Није укључен', en: 'Not set'},
  reminderChannel: {sr: 'Подсетници за паркинг', en: 'Parking reminders'},
  reminderTitle: {sr: 'Паркинг истиче у {{time}}', en: 'Parking ends at {{time}}'},
})
