import {
  newStaffSchema,
  STAFF_ROLES,
  type Invitation,
  type StaffRole,
} from '@roadside/core/contract/staff/people'
import {emailField} from '@roadside/core/contract/account'
import {readEnvironment} from '@roadside/core/settings'
import {Command, InvalidArgumentError, Option} from 'commander'

import {OperatorError} from '../operatorError'
import * as rules from '../settings/rules'
import {
  findPerson,
  invitePerson,
  removePerson,
  resetPerson,
  type Administrator,
} from '../staff/people/roster'
import type {StaffRow} from '../staff/tables'
import {demoFolderOption, withDatabase, type DatabaseChoice} from './withDatabase'

interface Options extends DatabaseChoice {
  role?: StaffRole[]
}

function parseEmail(text: string): string {
  const {data} = emailField.safeParse(text)
  if (!data) throw new InvalidArgumentError('It is not an e-mail address.')
  return data
}

function subcommand(
  name: string,
  act: (admin: Administrator, email: string, options: Options) => Promise<string>
): Command {
  return new Command(name)
    .argument('<email>', 'the person’s e-mail address', parseEmail)
    .addOption(demoFolderOption())
    .action(async (email: string, options: Options) => {
      const origin = readEnvironment(process.env, (read) =>
        read.optional('PUBLIC_URL', rules.origin)
      )
      const admin = {now: () => new Date(), by: 'command line', origin: origin ?? ''}
      console.log(await withDatabase(options, (db) => act({...admin, db}, email, options)))
    })
}

async function existing({db}: Administrator, email: string): Promise<StaffRow> {
  const person = await findPerson(db, email)
  if (!person) throw new OperatorError(`${email} has no staff account.`)
  return person
}

function invitationText({email, link}: Invitation): string {
  const what = link.startsWith('/') ? 'this path, after the server’s address' : 'this link'
  return `Give ${email} ${what}. It works once, within two days:\n${link}`
}

const add = subcommand('add', async (admin, email, {role: roles = STAFF_ROLES}) => {
  if (await findPerson(admin.db, email)) {
    throw new OperatorError(
      `${email} has a staff account. "roadside staff reset" gives a new link.`
    )
  }
  return invitationText(await invitePerson(admin, newStaffSchema.parse({email, roles})))
})
  .description('invite a person to the console')
  .addOption(new Option('--role <roles...>', 'their roles (default: all)').choices(STAFF_ROLES))

const reset = subcommand('reset', async (admin, email) =>
  invitationText(await resetPerson(admin, (await existing(admin, email)).id))
).description('void a person’s password and second factor, and invite them again')

const remove = subcommand('remove', async (admin, email) => {
  await removePerson(admin, (await existing(admin, email)).id)
  return `${email} is removed, and signed out everywhere.`
}).description('remove a person and end their sessions')

export const staffCommand = new Command('staff')
  .description('manage the console’s accounts')
  .addCommand(add)
  .addCommand(reset)
  .addCommand(remove)
