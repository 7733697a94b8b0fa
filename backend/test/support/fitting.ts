import { cairoDate } from '@fleet/contracts';
import fc from 'fast-check';

/** Values that fit a field's rule, so that they get past validation and reach the feature. */
export function fitting(schema, ids = fc.uuid({ version: 4 })) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return ids;
  if (schema.format === 'date')
    return fc.constantFrom('2000-01-01', cairoDate(new Date()), '2099-12-31');
  if (schema.format === 'date-time')
    return fc
      .constantFrom(new Date(0), new Date(), new Date('9999-01-01'))
      .map((at) => at.toISOString());
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.minimum !== undefined)
    return fc.constantFrom(
      schema.minimum,
      schema.maximum,
      Math.min(schema.maximum, Math.max(schema.minimum, 30)),
    );
  if (schema.type === 'array')
    return fc.array(fitting(schema.items, ids), {
      minLength: schema.minItems,
      maxLength: schema.minItems + 2,
    });
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([name, field]) => {
      return [
        name,
        schema.required.includes(name)
          ? fitting(field, ids)
          : fc.oneof(fitting(field, ids), fc.constantFrom(null, undefined)),
      ];
    });
    return fc.record(Object.fromEntries(fields));
  }
  return fc.constantFrom(
    ...(schema.example ? [schema.example] : ['ABC234', '01000000001', `'; %_\\ <b>`]),
  );
}
