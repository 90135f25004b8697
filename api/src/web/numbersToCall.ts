import type {Config} from '@roadside/core/contract/config'
import {centerNumbers} from '@roadside/core/help/center'
import {EUROPEAN_EMERGENCY_NUMBER, SERBIAN_SERVICES} from '@roadside/core/help/emergency'
import {inLanguage, type Bilingual} from '@roadside/core/language'
import {PALETTES, type Palette} from '@roadside/core/palette'
import escape from 'escape-html'

const TEXTS = {
  title: {sr: 'Помоћ на путу', en: 'Roadside assistance'},
  loading: {sr: 'Апликација се учитава.', en: 'The app is loading.'},
  call: {sr: 'Позови', en: 'Call'},
  fromAbroad: {sr: 'Из иностранства', en: 'From abroad'},
  demo: {sr: 'Демо: број је измишљен, помоћ не стиже.', en: 'Demo: a fictional number.'},
  emergency: {sr: 'Има повређених или прети опасност?', en: 'Is anyone hurt or in danger?'},
  police: {sr: 'Полиција', en: 'Police'},
  fire: {sr: 'Ватрогасци', en: 'Fire'},
  ambulance: {sr: 'Хитна', en: 'Ambulance'},
  abroad: {sr: 'У иностранству', en: 'Abroad'},
  noScript: {sr: 'За апликацију је потребан JavaScript.', en: 'The app needs JavaScript.'},
}

const colors = ({page, card, ink, fieldOutline, danger}: Palette): string => `
#numbers { background: ${page}; color: ${ink.strong} }
#numbers a { background: ${card}; color: inherit; border: 1px solid ${fieldOutline} }
#numbers a.call { background: ${danger.fill}; color: ${danger.onFill}; border: 0 }`

// It waits a moment to show, so that a quick start neither flashes it nor lays it out.
const STYLE = `
#numbers { flex: 1; overflow: auto; font: 1rem/1.35 system-ui, sans-serif; overflow-wrap: anywhere }
#numbers > div { max-width: 28rem; margin: auto; padding: max(16px, env(safe-area-inset-top)) 16px 32px; display: grid; gap: 12px; animation: numbers 0s .3s backwards }
@keyframes numbers { from, to { content-visibility: hidden; visibility: hidden } }
#numbers :is(h1, h2, p) { margin: 0 }
#numbers h1 { font-size: 1.5rem }
#numbers h2 { font-size: 1rem; margin-top: 12px }
#numbers [lang] { display: block; font-size: .875rem; font-weight: 400 }
#numbers nav { display: grid; gap: 8px; grid-template-columns: repeat(auto-fit, minmax(min(8rem, 100%), 1fr)) }
#numbers a { padding: 12px; border-radius: 12px; text-align: center; text-decoration: none; font-weight: 600 }
#numbers a:active { opacity: .7 }
#numbers b { display: block; font-size: 1.5rem }
${colors(PALETTES.light)}
@media (prefers-color-scheme: dark) { ${colors(PALETTES.dark)} }`

// One page serves everyone, and the driver's choice of language is known only to the app.
const inBoth = (text: Bilingual): string =>
  `${inLanguage(text, 'sr-Latn')} <span lang="en">${text.en}</span>`

const link = (number: string, label: Bilingual, look = ''): string =>
  `<a href="tel:${escape(number)}" class="${look}"><b>${escape(number)}</b> ${inBoth(label)}</a>`

/** What the page shows until the app replaces it. It needs no script, font or further request. */
export function numbersToCall({center, demo}: Config): string {
  const [phoneNumber, abroadNumber] = centerNumbers(center, 'unsure')
  return `<main id="numbers"><style>${STYLE}</style><div>
<h1>${inBoth(TEXTS.title)}</h1>
${link(phoneNumber, TEXTS.call, 'call')}
${abroadNumber ? link(abroadNumber, TEXTS.fromAbroad) : ''}
${demo ? `<p>${inBoth(TEXTS.demo)}</p>` : ''}
<h2>${inBoth(TEXTS.emergency)}</h2>
<nav>
${SERBIAN_SERVICES.map(([service, number]) => link(number, TEXTS[service])).join('')}
${link(EUROPEAN_EMERGENCY_NUMBER, TEXTS.abroad)}
</nav>
<p id="loading">${inBoth(TEXTS.loading)}</p>
<noscript><style>#loading { display: none }</style><p>${inBoth(TEXTS.noScript)}</p></noscript>
</div></main>`
}
