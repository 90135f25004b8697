// Hermes has no Intl.PluralRules, without which Serbian plurals fall back to English ones.
import 'intl-pluralrules'
