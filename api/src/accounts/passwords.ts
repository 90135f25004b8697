import {hash, verify} from '@node-rs/argon2'

export const hashPassword = (password: string): Promise<string> => hash(password)

export async function passwordMatches(stored: string | null, password: string): Promise<boolean> {
  return stored !== null && verify(stored, password)
}
