import fc from 'fast-check'

/** What a careless or broken client sends in place of a value. */
export const BAD_VALUES = [
  ...[null, true, [], {}, [[]], '', ' ', 'a\0b', '\ud800', '\udfff x', '%', '..', 'x'.repeat(3000)],
  ...["'; --", '<b>', '{{x}}', '$1', '__proto__', 'constructor', '😀', 'ЉЊЏ', '\u202e', 'a\r\nb'],
  ...[0, -1, 0.1 + 0.2, 1e-320, 2 ** 31, 2 ** 53, 1e308, -1e308, '1', 'NaN'],
  ...['2027-02-30', '0000-01-01', '9999-12-31', '2027-03-05T24:00:00Z', '2027-03-05T23:59:60Z'],
  ...['1970-01-01T00:00:00+23:59', '2199-12-31T23:59:59.9999999-23:59'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
]

export const badValue = fc.oneof(
  fc.constantFrom(...BAD_VALUES),
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2})
)

function text({format, minLength = 0, maxLength = 40}, knownIds: string[]) {
  const instant = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2027-06-01'),
    noInvalidDate: true,
  })
  switch (format) {
    case 'uuid':
      return fc.oneof(fc.constantFrom(...knownIds), fc.uuid())
    case 'email':
      return fc.emailAddress().map((email) => email.replace(/@.*/, '@example.com'))
    case 'date':
      return instant.map((date) => date.toISOString().slice(0, 10))
    case 'date-time':
      return instant.map((date) => date.toISOString())
    default:
      return fc.string({unit: 'grapheme', minLength, maxLength: Math.max(minLength, maxLength)})
  }
}

/** Values that the JSON Schema allows. It throws on a kind of schema that it does not know. */
export function validValue(schema, knownIds: string[]): fc.Arbitrary<unknown> {
  const of = (inner) => validValue(inner, knownIds)
  const branches = schema.anyOf ?? schema.oneOf
  if (branches) return fc.oneof(...branches.map(of))
  if ('const' in schema) return fc.constant(schema.const)
  if (schema.enum) return fc.constantFrom(...schema.enum)
  const {type, minimum: min, maximum: max, properties = {}, required = []} = schema
  switch (type) {
    case undefined:
      return fc.jsonValue({maxDepth: 3})
    case 'null':
      return fc.constant(null)
    case 'boolean':
      return fc.boolean()
    case 'integer':
      return fc.integer({min, max})
    case 'number':
      return fc.double({min, max, noNaN: true, noDefaultInfinity: true})
    case 'string':
      return text(schema, knownIds)
    case 'array':
      return fc.array(of(schema.items ?? {}), {maxLength: 3})
    case 'object': {
      const fields = Object.entries(properties).map(([name, field]) => [name, of(field)])
      return fc.record(Object.fromEntries(fields), {requiredKeys: required})
    }
    default:
      throw new Error(`No generator for the type ${type}`)
  }
}

/** The object with one member replaced. */
export function withOneChanged(object: fc.Arbitrary<unknown>, value: fc.Arbitrary<unknown>) {
  return fc.tuple(object, fc.nat(), value).map(([fields, index, replacement]) => {
    const names = Object.keys(Object(fields))
    return {...Object(fields), [names[index % names.length] ?? 'extra']: replacement}
  })
}
