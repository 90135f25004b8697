import {refusal} from '@roadside/core/refusal'

import type {FileRefusal} from '../files/refusals'

const MAX_NAMED_IDS = 100

export const CHANGED_ON_BOTH_SIDES = refusal('import.changedOnBothSides', {
  sr: 'Ову вредност је после извоза изменио и неко други. Извезите поново, или обришите exportMark у овом реду да би важио цео ваш ред. Сада је:',
  en: 'Someone else has also changed this value since the export. Export again, or clear this row’s exportMark to make your whole row count. It is now:',
})
export const REMOVED_SINCE = refusal('import.removedSince', {
  sr: 'Ред је измењен у датотеци, а после извоза је уклоњен из каталога. Обришите му exportMark да би се вратио.',
  en: 'The row was edited in the file, but removed from the catalogue since the export. Clear its exportMark to bring it back.',
})
export const BROKEN_MARK = refusal('import.brokenMark', {
  sr: 'Ознака извоза је оштећена. Извезите поново, или је обришите да би важио цео овај ред.',
  en: 'The export’s mark is damaged. Export again, or clear it to make this whole row count.',
})
export const INCOMPLETE_NEW_ROW = refusal('import.incompleteNewRow', {
  sr: 'У каталогу нема ставке са овим id, а за нову недостаје:',
  en: 'The catalogue has no item with this id, and a new one also needs:',
})
const WOULD_REMOVE = refusal('import.wouldRemove', {
  sr: 'Увоз би уклонио редове којих нема у датотеци. Задржите их уз --update (PATCH), или их уклоните уз --remove (?remove=true). То су:',
  en: 'The import would remove the rows that the file lacks. Keep them with --update (PATCH), or remove them with --remove (?remove=true). They are:',
})

export function wouldRemove(ids: string[]): FileRefusal {
  const more = ids.length > MAX_NAMED_IDS ? ` … (${ids.length})` : ''
  return {cause: WOULD_REMOVE, hint: ids.slice(0, MAX_NAMED_IDS).join(', ') + more}
}
