import {
  type BodyOf,
  type DtoClass,
  type Endpoint,
  type ParamsOf,
  type QueryOf,
  checkDto,
} from '@fleet/contracts';
import { isUUID } from 'class-validator';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';

/** One checked call to a route, whether it came over HTTP or the socket. */
export interface Call<E extends Endpoint> {
  actor: E['access'] extends 'public' ? undefined : Actor;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  file: E extends { upload: object } ? Buffer : undefined;
}

export const maxBodyBytes = 2 * 1024 * 1024;

export function readInput(dto: DtoClass | undefined, input: unknown): object | undefined {
  if (!dto) return undefined;
  const checked = checkDto(dto, input ?? {});
  if (checked.faults) throw new ApiError('invalidInput', undefined, checked.faults.slice(0, 50));
  return checked.value;
}

export function readParams(params: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => {
      const isId = /^id$|Id$/.test(name);
      if (isId ? !isUUID(value) : value.length > 100 || value.includes('\0')) {
        throw new ApiError('notFound');
      }
      return [name, isId ? value.toLowerCase() : value];
    }),
  );
}
