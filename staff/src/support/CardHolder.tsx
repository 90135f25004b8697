import type {RegisterCard} from '@roadside/core/contract/staff/support'
import type {ReactElement} from 'react'

import {choiceLabel} from '../content/labels'
import {showDay} from '../lib/format'
import {say} from '../lib/language'
import {Soft} from '../ui/Page'

export const UNTIL = {sr: 'до', en: 'until'}
const BORN = {sr: 'датум рођења', en: 'born'}

export function CardHolder({name, tier, validTo, birthDate}: RegisterCard): ReactElement {
  return (
    <>
      <b>{name}</b>
      <Soft>
        {choiceLabel(tier)} {say(UNTIL)} {showDay(validTo)}
        {birthDate && ` · ${say(BORN)} ${showDay(birthDate)}`}
      </Soft>
    </>
  )
}
