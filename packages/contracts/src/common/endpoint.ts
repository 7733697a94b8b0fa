import type { Role } from './vocabulary';

export type Access = 'public' | 'signedIn' | readonly Role[];

export type DtoClass<T = object> = new () => T;

/** One route, declared once for the server, its OpenAPI page and both clients. */
export interface EndpointSpec {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`. A parameter named `id` or `…Id` has to be a UUID. */
  path: string;
  summary: string;
  access: Access;
  body?: DtoClass;
  query?: DtoClass;
  /** Takes a file's raw bytes as the body. */
  upload?: { maxBytes: number };
  /** Calls allowed to one person, or to one address when signed out. */
  limit?: { count: number; perS: number };
  /** Also served as this socket event, whose payload is the body. */
  socketEvent?: string;
}

export type Endpoint<Spec extends EndpointSpec = EndpointSpec, Result = unknown> = Spec & {
  /** Carries the type only. */
  readonly result?: [Result];
};

export function endpoint<const Spec extends EndpointSpec>(
  spec: Spec,
): { returns<Result = void>(): Endpoint<Spec, Result> } {
  return { returns: () => spec };
}

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type BodyOf<E> = E extends { body: DtoClass<infer Body> } ? Body : undefined;
export type QueryOf<E> = E extends { query: DtoClass<infer Query> } ? Query : undefined;
export type ResultOf<E extends Endpoint> = NonNullable<E['result']>[0];

/** What a caller has to supply. */
export type InputOf<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<E> }) &
  (E extends { body: DtoClass } ? { body: BodyOf<E> } : { body?: undefined }) &
  (E extends { query: DtoClass }
    ? object extends QueryOf<E>
      ? { query?: QueryOf<E> }
      : { query: QueryOf<E> }
    : { query?: undefined }) &
  (E extends { upload: object } ? { file: Uint8Array } : { file?: undefined });

/** The input argument, which may be left out when the route needs none. */
export type InputArgs<E extends Endpoint> =
  object extends InputOf<E> ? [input?: InputOf<E>] : [input: InputOf<E>];

/** The result of a route that answers with a file. */
export interface FileReply {
  bytes: Uint8Array;
  contentType: string;
  /** Set for a download. */
  fileName?: string;
}

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]));
}

export interface HttpRequest {
  method: EndpointSpec['method'];
  url: string;
  params?: object;
  data?: unknown;
  headers: Record<string, string>;
}

/** A call as an axios request, relative to `/api`. */
export function toHttpRequest(
  { method, path }: Endpoint,
  input: { params?: Record<string, string>; query?: object; body?: object; file?: Uint8Array } = {},
): HttpRequest {
  const request = { method, url: fillPath(path, input.params), params: input.query };
  if (!input.file) return { ...request, data: input.body, headers: {} };
  // axios sends a view's whole buffer, so the bytes get one of their own.
  const data = new Uint8Array(input.file).buffer;
  return { ...request, data, headers: { 'Content-Type': 'application/octet-stream' } };
}
