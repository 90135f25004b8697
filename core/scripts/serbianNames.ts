/**
 * Serbian names that cannot be spelt from the GeoNames one, by country and GeoNames name. Outside
 * the countries that write Serbian's Latin alphabet, these are also the choice of places.
 */
export const SERBIAN_NAMES: Record<string, string> = {
  RS: 'Belgrade=Београд,Knjazevac=Књажевац,Soko Banja=Сокобања,Culjković=Цуљковић',
  XK: `Pristina=Приштина,Prizren=Призрен,Mitrovicë=Косовска Митровица,Peć=Пећ,Gjakovë=Ђаковица,
    Ferizaj=Урошевац,Gjilan=Гњилане,Podujeva=Подујево,Vushtrri=Вучитрн,Vitina=Витина,Istok=Исток,
    Suva Reka=Сува Река,Shtime=Штимље,Orahovac=Ораховац,Leposaviq=Лепосавић,Dragash=Драгаш,
    Kosovo Polje=Косово Поље,Glogovac=Глоговац,Deçan=Дечани,Zvečan=Звечан`,
  MK: `Skopje=Скопље,Kumanovo=Куманово,Veles=Велес,Tetovo=Тетово,Gevgelija=Ђевђелија,Bitola=Битољ,
    Ohrid=Охрид,Prilep=Прилеп,Shtip=Штип,Strumica=Струмица,Gostivar=Гостивар,Kavadarci=Кавадарци,
    Kriva Palanka=Крива Паланка,Kičevo=Кичево`,
  BG: `Sofia=Софија,Plovdiv=Пловдив,Varna=Варна,Burgas=Бургас,Ruse=Русе,Pleven=Плевен,Vidin=Видин,
    Stara Zagora=Стара Загора,Pernik=Перник,Blagoevgrad=Благоевград,Kyustendil=Ћустендил,
    Haskovo=Хасково,Montana=Монтана`,
  RO: `Bucharest=Букурешт,Timişoara=Темишвар,Arad=Арад,Craiova=Крајова,Oradea=Орадеа,Sibiu=Сибињ,
    Drobeta-Turnu Severin=Турну Северин,Cluj-Napoca=Клуж,Braşov=Брашов,Reşiţa=Решица`,
  HU: `Budapest=Будимпешта,Szeged=Сегедин,Pécs=Печуј,Kecskemét=Кечкемет,Győr=Ђер,Baja=Баја,
    Debrecen=Дебрецин,Székesfehérvár=Секешфехервар,Tatabánya=Татабања`,
  GR: `Athens=Атина,Thessaloníki=Солун,Lárisa=Лариса,Kateríni=Катерини,Kavála=Кавала,Vólos=Волос,
    Sérres=Сер,Ioánnina=Јањина,Lamía=Ламија,Pátra=Патра,Kilkís=Килкис,Polýgyros=Полигирос,
    Igoumenítsa=Игуменица,Préveza=Превеза`,
  AL: 'Tirana=Тирана,Durrës=Драч,Shkodër=Скадар,Vlorë=Валона,Elbasan=Елбасан',
  SI: 'Ljubljana=Љубљана,Maribor=Марибор,Celje=Цеље,Novo Mesto=Ново Место,Koper=Копар',
  AT: 'Vienna=Беч,Graz=Грац,Linz=Линц,Salzburg=Салцбург,Villach=Филах',
}
