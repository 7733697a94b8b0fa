import 'reflect-metadata';
import { Transform, Type } from 'class-transformer';
import { IsOptional, ValidateBy, ValidateNested, isISO8601, isUUID } from 'class-validator';
import { isServiceDate, parseClock } from './cairo-time';
import { parseContact, parsePhone } from './contact';
import { latinDigits, withoutDirectionMarks } from './digits';
import type { DtoClass } from './endpoint';
import type { fieldErrors } from './errors';

type FieldErrorCode = keyof typeof fieldErrors;

/** One kind of field: how typed input is tidied, when it is valid, and its JSON Schema. */
export interface FieldRule {
  schema: Record<string, unknown>;
  tidy?: (typed: string) => unknown;
  /** The fault's code, or null when the value is fine. */
  findFault: (value: unknown) => FieldErrorCode | null;
  values?: Record<string, number>;
}

/** With `each`, the rule applies to every item of a list; add `@IsList` to bound it. */
export interface Each {
  each?: boolean;
}

export const fieldRuleName = 'field';

const isBlank = (value: unknown): boolean => value === undefined || value === null || value === '';

function field(rule: FieldRule, { each }: Each = {}, name = fieldRuleName): PropertyDecorator {
  const findFault = (value: unknown): FieldErrorCode | null => {
    const fault = rule.findFault(value);
    return fault && isBlank(value) ? 'required' : fault;
  };
  const tidyOne = (value: unknown): unknown =>
    typeof value === 'string' && rule.tidy ? (rule.tidy(value) ?? value) : value;
  const items = (value: unknown): unknown[] => (each && Array.isArray(value) ? value : [value]);

  return (target, key) => {
    Transform(({ value }) => (each && Array.isArray(value) ? value.map(tidyOne) : tidyOne(value)))(
      target,
      key,
    );
    ValidateBy(
      {
        name,
        constraints: [each ? { items: rule.schema } : rule.schema],
        validator: {
          validate: (value: unknown) => items(value).every((item) => !findFault(item)),
          defaultMessage: (args) => items(args?.value).map(findFault).find(Boolean) ?? 'invalid',
        },
      },
      { context: rule.values },
    )(target, key);
  };
}

/** A text that is valid when tidying it gives it back unchanged. */
function parsedText(
  parse: (typed: string) => string | null,
  fault: FieldErrorCode,
  schema: Record<string, unknown> = {},
): FieldRule {
  return {
    schema: { type: 'string', ...schema },
    tidy: parse,
    findFault: (value) => (typeof value === 'string' && parse(value) === value ? null : fault),
  };
}

/** May be left out or null. An empty text counts as null, which is what a cleared input means. */
export function Optional(): PropertyDecorator {
  return (target, key) => {
    Transform(({ value }) => (typeof value === 'string' && !value.trim() ? null : value))(
      target,
      key,
    );
    IsOptional()(target, key);
  };
}

export function IsText({
  min = 1,
  max,
  each,
}: { min?: number; max: number } & Each): PropertyDecorator {
  const findFault = (value: unknown): FieldErrorCode | null => {
    // PostgreSQL can store neither a NUL nor half of a surrogate pair.
    if (typeof value !== 'string' || /[\0\p{Cs}]/u.test(value)) return 'invalid';
    const { length } = [...value];
    if (length > max) return 'textTooLong';
    return length < min ? 'textTooShort' : null;
  };
  const schema = { type: 'string', minLength: min, maxLength: max };
  return field(
    { schema, tidy: (typed) => typed.trim(), findFault, values: { min, max } },
    { each },
  );
}

type Range = { min: number; max: number } & Each;

function numberField({ min, max, each }: Range, whole: boolean): PropertyDecorator {
  const tidy = (typed: string): number | null => {
    const text = latinDigits(withoutDirectionMarks(typed)).trim();
    return /^-?\d*\.?\d+$/.test(text) ? Number(text) : null;
  };
  const fits = (value: unknown): boolean =>
    typeof value === 'number' &&
    value >= min &&
    value <= max &&
    (!whole || Number.isInteger(value));
  return field(
    {
      schema: { type: whole ? 'integer' : 'number', minimum: min, maximum: max },
      tidy,
      findFault: (value) => (fits(value) ? null : whole ? 'notWhole' : 'notInRange'),
      values: { min, max },
    },
    { each },
  );
}

export const IsWhole = (range: Range): PropertyDecorator => numberField(range, true);

export const IsDecimal = (range: Range): PropertyDecorator => numberField(range, false);

export function IsFlag(): PropertyDecorator {
  return field({
    schema: { type: 'boolean' },
    tidy: (typed) => (typed === 'true' ? true : typed === 'false' ? false : null),
    findFault: (value) => (typeof value === 'boolean' ? null : 'invalid'),
  });
}

export function IsOneOf(choices: readonly string[], each?: Each): PropertyDecorator {
  const parse = (typed: string): string | null => (choices.includes(typed) ? typed : null);
  return field(parsedText(parse, 'invalid', { enum: choices }), each);
}

export function IsId(each?: Each): PropertyDecorator {
  const parse = (typed: string): string | null => (isUUID(typed) ? typed.toLowerCase() : null);
  return field(parsedText(parse, 'invalid', { format: 'uuid' }), each);
}

export const IsPhone = (): PropertyDecorator => field(parsedText(parsePhone, 'notPhone'));

/** An Egyptian mobile or an email address. */
export const IsContact = (): PropertyDecorator => field(parsedText(parseContact, 'notContact'));

/** `HH:mm`. */
export function IsClockTime(each?: Each): PropertyDecorator {
  return field(parsedText(parseClock, 'notClockTime', { example: '07:30' }), each);
}

export function IsServiceDate(each?: Each): PropertyDecorator {
  const parse = (typed: string): string | null => {
    const date = latinDigits(typed).trim();
    return isServiceDate(date) ? date : null;
  };
  return field(parsedText(parse, 'notDate', { format: 'date' }), each);
}

/** An ISO date and time with its zone. */
export function IsInstant(): PropertyDecorator {
  const shape = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;
  const parse = (typed: string): string | null =>
    shape.test(typed) && isISO8601(typed, { strict: true }) && Date.parse(typed) >= 0
      ? typed
      : null;
  return field(parsedText(parse, 'notDate', { format: 'date-time' }));
}

/** Letters and digits, typed in any case and with any spaces or dashes. */
export function IsCode(length = 6): PropertyDecorator {
  const parse = (typed: string): string | null => {
    const code = latinDigits(withoutDirectionMarks(typed)).replace(/[\s-]/g, '').toUpperCase();
    return code.length === length && /^[A-Z\d]+$/.test(code) ? code : null;
  };
  return field({ ...parsedText(parse, 'notCode'), values: { length } });
}

/** Bounds a list. Describe its items with a rule that has `each`, or with `@IsNested`. */
export function IsList({ min = 0, max }: { min?: number; max: number }): PropertyDecorator {
  const findFault = (value: unknown): FieldErrorCode | null => {
    if (!Array.isArray(value)) return 'invalid';
    return value.length < min || value.length > max ? 'listSize' : null;
  };
  const schema = { type: 'array', minItems: min, maxItems: max };
  return field({ schema, findFault, values: { min, max } }, {}, 'list');
}

export function IsNested(dto: () => DtoClass, each?: Each): PropertyDecorator {
  const findFault = (value: unknown): FieldErrorCode | null =>
    value instanceof dto() ? null : 'invalid';
  return (target, key) => {
    Type(dto)(target, key);
    field({ schema: { dto }, findFault }, each)(target, key);
    ValidateNested()(target, key);
  };
}
