import {Box} from '@mui/material'
import type {Bilingual} from '@roadside/core/language'
import type {Tone} from '@roadside/core/palette'
import type {ReactElement, ReactNode} from 'react'

import {say} from '../lib/language'
import {MONO, usePalette} from '../lib/theme'

export type TagLook = Bilingual & {tone: Tone}

export function Tag({tone, ...text}: TagLook): ReactElement {
  const {tint, text: color} = usePalette()[tone]
  const shape = {px: 1, py: 0.25, borderRadius: '6px', display: 'inline-block'}
  return (
    <Box
      component="span"
      sx={{...shape, bgcolor: tint, color, fontSize: '0.75rem', fontWeight: 600}}
    >
      {say(text)}
    </Box>
  )
}

/** A plate, an amount or a number that is read out over the phone. */
export function Code({children}: {children: ReactNode}): ReactElement {
  return <span style={MONO}>{children}</span>
}
