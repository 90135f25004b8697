import helmet from '@fastify/helmet'
import {privacyNotice, type NoticeSection} from '@roadside/core/content/kinds/privacyNotice'
import type {Company} from '@roadside/core/contract/companies'
import {inLanguage, LANGUAGES, type Language} from '@roadside/core/language'
import {PALETTES, type Palette} from '@roadside/core/palette'
import escape from 'escape-html'

import type {Api} from '../http/api'
import {languageOf} from '../http/language'
import type {Services} from '../services'
import {readCompanies} from './offers'
import {PRIVACY_DRAFT} from './starter/privacyDraft'
import {readRows} from './store'

const TITLE = {sr: 'Обавештење о приватности', en: 'Privacy notice'}
const CONTROLLER = {sr: 'Ко обрађује ваше податке', en: 'Who is responsible for your data'}
const LANGUAGE = {sr: 'Језик', en: 'Language'}
const LANGUAGE_NAMES: Record<Language, string> = {
  'sr-Latn': 'Srpski',
  'sr-Cyrl': 'Српски',
  en: 'English',
}

const colors = ({page, ink, brand}: Palette): string =>
  `body { background: ${page}; color: ${ink.strong} } a { color: ${brand.text} }`

const STYLE = `
:root { color-scheme: light dark }
body { max-width: 40rem; margin: auto; padding: 8px 16px 48px; font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere }
h1 { margin: 8px 0; font-size: 1.5rem; line-height: 1.25 }
h2 { margin: 28px 0 8px; font-size: 1.125rem; line-height: 1.3 }
p, ul, li { margin: 8px 0 }
ul { padding-left: 20px }
nav { display: flex; flex-wrap: wrap; gap: 0 24px }
nav a { padding: 12px 0 }
nav a[aria-current] { color: inherit; font-weight: 600; text-decoration: none }
${colors(PALETTES.light)}
@media (prefers-color-scheme: dark) { ${colors(PALETTES.dark)} }`

const BULLET = /^\s*[-•]\s+/

/** Each line is a paragraph, and lines that start with a dash are a list. */
function bodyHtml(body: string): string {
  return body
    .split('\n')
    .filter((line) => line.trim())
    .map((line) =>
      BULLET.test(line)
        ? `<ul><li>${escape(line.replace(BULLET, ''))}</li></ul>`
        : `<p>${escape(line)}</p>`
    )
    .join('')
    .replaceAll('</ul><ul>', '')
}

function controllerSection(association: Company, language: Language): Omit<NoticeSection, 'id'> {
  const {name, address, supportPhone, supportEmail} = association
  const body = [`${name}, ${address}`, supportPhone, supportEmail ?? ''].join('\n')
  return {title: inLanguage(CONTROLLER, language), body}
}

function pageHtml(sections: Omit<NoticeSection, 'id'>[], language: Language): string {
  const links = LANGUAGES.map((each) => {
    const current = each === language ? ' aria-current="page"' : ''
    return `<a href="?lang=${each}" lang="${each}"${current}>${LANGUAGE_NAMES[each]}</a>`
  })
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${inLanguage(TITLE, language)}</title>
<style>${STYLE}</style>
<nav aria-label="${inLanguage(LANGUAGE, language)}">${links.join('')}</nav>
<main>
<h1>${inLanguage(TITLE, language)}</h1>
${sections.map(({title, body}) => `<h2>${escape(title)}</h2>${bodyHtml(body)}`).join('\n')}
</main>
</html>`
}

/** The notice as a plain page. The stores demand one, so until staff write theirs it is the draft. */
export async function servePrivacyPage(scope: Api, {db, now}: Services): Promise<void> {
  await scope.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"], imgSrc: ["'self'"]},
    },
    // `addCommonHeaders` already sets it on every answer.
    strictTransportSecurity: false,
  })
  scope.get('/privacy', {config: {public: true}}, async (request, reply) => {
    const {lang} = request.query as {lang?: unknown}
    const language = LANGUAGES.find((each) => each === lang) ?? languageOf(request)
    const written = (await readRows(db, privacyNotice)).map(({item}) => item)
    const association = (await readCompanies(db, language)).filter(({id}) => id === 'association')
    const sections = [
      ...(written.length > 0 ? written : PRIVACY_DRAFT).map((section) =>
        privacyNotice.serve(section, language, now())
      ),
      ...association.map((company) => controllerSection(company, language)),
    ]
    return reply
      .headers({vary: 'Accept-Language', 'cache-control': 'no-cache'})
      .type('text/html; charset=utf-8')
      .send(pageHtml(sections, language))
  })
}
