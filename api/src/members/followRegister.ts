import type {Day} from '@roadside/core/calendar'
import {sql} from 'drizzle-orm'

import type {Db} from '../db/database'

/** Shows in the app what was renewed at a counter. Years bought in the app keep their own dates. */
export async function followRegister(tx: Db, today: Day): Promise<void> {
  // A row that only repeats a bought year is not followed, or the card's own months would lose their tier.
  await tx.execute(sql`
    update membership_years linked set tier = card.tier, valid_to = card.valid_to,
      valid_from = least(card.valid_to, (
        select case when valid_to < ${today}::date then ${today}::date else valid_from end
        from membership_years where user_id = linked.user_id order by valid_to desc limit 1))
    from member_register card
    where card.member_number = linked.card_number
      and (card.tier, card.valid_to) <> (linked.tier, linked.valid_to)
      and not exists (
        select from membership_years
        where user_id = linked.user_id and card_number is null
          and valid_to = card.valid_to and valid_to > linked.valid_to)`)

  // Someone who joined in the app is in the register under the app's number, and needs no link of
  // their own. The name or address must agree, in case an older card has that number by chance.
  await tx.execute(sql`
    insert into membership_years (user_id, card_number, tier, paid_on, valid_from, valid_to)
    select users.id, card.member_number, card.tier, ${today}::date,
      least(card.valid_to, case when bought.valid_to < ${today}::date then ${today}::date else bought.valid_from end),
      card.valid_to
    from users
    join member_register card using (member_number)
    cross join lateral (
      select max(valid_from) as valid_from, max(valid_to) as valid_to, count(card_number) as cards
      from membership_years where user_id = users.id
    ) bought
    where bought.cards = 0 and card.valid_to > bought.valid_to
      and (card.email = users.email or fold_serbian(card.name) = fold_serbian(users.display_name))
    on conflict do nothing`)
}
