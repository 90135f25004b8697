declare module 'split-sms/lib/gsmvalidator.js' {
  export function validateCharacter(character: string): boolean
  export function validateExtendedCharacter(character: string): boolean
}
