import { plainToInstance } from 'class-transformer';
import { type ValidationError, validateSync } from 'class-validator';
import type { DtoClass } from './endpoint';
import type { FieldFault } from './error-shape';

export type Checked<T> = { value: T; faults?: undefined } | { faults: FieldFault[] };

function listFaults(errors: ValidationError[], prefix = ''): FieldFault[] {
  return errors.flatMap(({ property, constraints = {}, contexts, children = [] }) => {
    const path = prefix + property;
    const [rule] = Object.keys(constraints);
    if (!rule) return listFaults(children, `${path}.`);
    if (rule === 'whitelistValidation') return { path, code: 'unknownField' };
    // Our rules carry a code as their message; a plain class-validator rule carries a sentence.
    const code = /^\w+$/.test(constraints[rule]) ? constraints[rule] : 'invalid';
    return { path, code, values: contexts?.[rule] };
  });
}

const maxDepth = 10;

/** class-transformer recurses without limit, and takes a key named `constructor` for a class. */
function isUnreadable(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (depth >= maxDepth || Object.keys(value).includes('constructor')) return true;
  return Object.values(value).some((child) => isUnreadable(child, depth + 1));
}

/** Tidies and checks input. Forms and the server share it, so they never disagree. */
export function checkDto<T extends object>(dto: DtoClass<T>, input: unknown): Checked<T> {
  if (typeof input !== 'object' || input === null || Array.isArray(input) || isUnreadable(input)) {
    return { faults: [{ path: '', code: 'invalid' }] };
  }
  const value = plainToInstance(dto, input);
  const errors = validateSync(value, {
    whitelist: true,
    forbidNonWhitelisted: true,
    stopAtFirstError: true,
  });
  return errors.length ? { faults: listFaults(errors) } : { value };
}
