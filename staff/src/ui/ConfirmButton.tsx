import {Button} from '@mui/material'
import type {Bilingual} from '@roadside/core/language'
import {useState, type ReactElement} from 'react'
import * as z from 'zod/mini'

import {say} from '../lib/language'
import {FormDialog} from './SchemaForm'

interface Props {
  label: Bilingual
  /** What it is done to. */
  subject: string
  consequence: Bilingual
  act(): Promise<unknown>
}

const NOTHING = z.object({})

/** For what takes something away: says what will happen, and asks. */
export function ConfirmButton({label, subject, consequence, act}: Props): ReactElement {
  const [isAsking, setAsking] = useState(false)
  const title = `${say(label)}: ${subject}`
  return (
    <>
      <Button size="small" color="error" aria-label={title} onClick={() => setAsking(true)}>
        {say(label)}
      </Button>
      {isAsking && (
        <FormDialog
          title={title}
          label={say(label)}
          destructive
          schema={NOTHING}
          send={act}
          onClose={() => setAsking(false)}
        >
          {say(consequence)}
        </FormDialog>
      )}
    </>
  )
}
