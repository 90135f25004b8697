import type {Catalogue} from '@roadside/core/content/definition'
import {CATALOGUES} from '@roadside/core/content/registry'
import * as z from 'zod/mini'

export const params = z.object({catalogue: z.enum(CATALOGUES.map(({name}) => name))})

export const named = ({params}: {params: {catalogue: string}}): Catalogue =>
  CATALOGUES.find(({name}) => name === params.catalogue) as Catalogue
