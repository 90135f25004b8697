import {hash, randomBytes} from 'node:crypto'

export const newToken = (): string => randomBytes(32).toString('base64url')

/** A token is 256 random bits, so a fast hash protects it as well as a slow one. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url')
