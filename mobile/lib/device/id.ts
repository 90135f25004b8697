import {getRandomValues} from 'expo-crypto'
import {v4} from 'uuid'

// Not randomUUID: a browser offers it only over https, and Help must open on any page.
export const newId = (): string => v4({random: getRandomValues(new Uint8Array(16))})
