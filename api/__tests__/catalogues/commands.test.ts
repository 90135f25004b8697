import {spawnSync} from 'node:child_process'
import {mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync} from 'node:fs'
import {tmpdir} from 'node:os'
import {join} from 'node:path'

import {afterAll, expect, test} from 'vitest'

import {MAX_FILE_BYTES} from '../../src/files/limits'
import {openEmbedded} from '../../src/db/embedded'
import {createPostgresDatabase, onPostgres} from '../support/database'
import {EMPTY_CLUSTER} from '../support/emptyCluster'

const folder = mkdtempSync(join(tmpdir(), 'roadside-content-'))
afterAll(() => rmSync(folder, {recursive: true}))

function roadside(args, databaseUrl = '') {
  const env = {...process.env, DATABASE_URL: databaseUrl}
  return spawnSync(process.execPath, [process.env.TEST_CLI, ...args], {env, encoding: 'utf8'})
}

function saved(name, content) {
  writeFileSync(join(folder, name), content)
  return join(folder, name)
}

/** A demo's folder, or DATABASE_URL when the suite runs on PostgreSQL. */
async function emptyTarget(onFinished) {
  if (onPostgres) {
    const {url, drop} = await createPostgresDatabase()
    onFinished(drop)
    return (...args) => roadside(args, url)
  }
  await (await openEmbedded({folder: join(folder, 'database'), template: EMPTY_CLUSTER})).close()
  return (...args) => roadside([...args, '--data', folder])
}

test('import, dry run, refusal and export', {timeout: 180_000}, async ({onTestFinished}) => {
  const run = await emptyTarget(onTestFinished)
  const ads = saved(
    'ads.csv',
    'id,title,linkUrl,validTo\na,-20% na gume,https://example.com,5.3.2027. 14:00'
  )
  expect(run('import', 'ads', ads)).toMatchObject({
    status: 0,
    stdout: 'ads: 1 added, 0 changed, 0 removed, 0 unchanged\n  added: a\n',
  })

  const change = saved('change.csv', 'id;body\na;Novo')
  expect(run('import', 'ads', change, '--update', '--dry-run').stdout).toMatch(
    /1 changed.*nothing was saved/s
  )
  expect(run('import', 'ads', change)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Row 1, column linkUrl: This column is missing'),
  })

  expect(run('export', 'ads').stdout.replace(/;m\w{8}\.\S+/, ';MARK')).toBe(
    '\ufeffid;titleSr;titleEn;bodySr;bodyEn;linkUrl;validFrom;validTo;exportMark\r\n' +
      "a;'-20% na gume;;;;https://example.com;;2027-03-05 14:00;MARK\r\n"
  )
  const json = join(folder, 'ads.json')
  run('export', 'ads', '--output', json)
  expect(JSON.parse(readFileSync(json, 'utf8'))).toMatchObject([{title: {sr: '-20% na gume'}}])
})

test('a command that cannot start says why', {timeout: 180_000}, () => {
  const huge = saved('huge.csv', '')
  truncateSync(huge, MAX_FILE_BYTES + 1)
  for (const [args, cause] of [
    [['export', 'guides'], 'Set DATABASE_URL'],
    [['export', 'ads', '--data', join(folder, 'typo')], 'holds no demo database'],
    [['import', 'ads', join(folder, 'absent.csv')], 'Cannot read'],
    [['demo', '--port=0', '--data', huge], 'Cannot use'],
    [['export', 'products', '-o', join(folder, 'a.csv')], 'End its name in .json'],
    [['export', 'policies', '-o', join(folder, 'a.xlsx')], 'End its name in .csv'],
    [['import', 'ads', huge], 'larger than 64 MB'],
  ]) {
    expect(roadside(args)).toMatchObject({status: 1, stderr: expect.stringContaining(cause)})
  }
})
