import SupportOutlined from '@mui/icons-material/SupportOutlined'
import {Box, TextField} from '@mui/material'
import {LANGUAGES} from '@roadside/core/language'
import type {ReactElement} from 'react'
import {useSetLocale} from 'react-admin'

import {language, LANGUAGE_NAMES, say} from '../lib/language'
import {usePalette} from '../lib/theme'
import {mayDiscard} from '../lib/unsaved'
import {Soft} from '../ui/Page'

export function Brand(): ReactElement {
  const {fill, onFill} = usePalette().brand
  return (
    <Box sx={{display: 'flex', alignItems: 'center', gap: 1.5, flexGrow: 1}}>
      <SupportOutlined
        sx={{bgcolor: fill, color: onFill, borderRadius: 1, p: '6px', fontSize: 36}}
      />
      <Box sx={{fontWeight: 700, lineHeight: 1.2}}>
        {say({sr: 'Помоћ на путу', en: 'Roadside'})}
        <Soft>{say({sr: 'Конзола', en: 'Staff console'})}</Soft>
      </Box>
    </Box>
  )
}

export function LanguageChoice(): ReactElement {
  const setLocale = useSetLocale()
  return (
    <TextField
      select
      fullWidth={false}
      margin="none"
      value={language()}
      onChange={({target}) => mayDiscard() && setLocale(target.value)}
      slotProps={{
        select: {native: true},
        htmlInput: {'aria-label': say({sr: 'Језик', en: 'Language'})},
      }}
      sx={{flexShrink: 0, '& select': {fontSize: '0.875rem'}}}
    >
      {LANGUAGES.map((each) => (
        <option key={each} value={each}>
          {LANGUAGE_NAMES[each]}
        </option>
      ))}
    </TextField>
  )
}
