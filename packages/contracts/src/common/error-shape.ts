import type { Language, Names } from './vocabulary';

export type TextValues = Record<string, string | number | Names>;

export interface FieldFault {
  /** Dotted, such as `stops.2.lat`. */
  path: string;
  code: string;
  values?: TextValues;
}

/** The one shape of every refusal, over HTTP and the socket. */
export interface ErrorBody {
  status: number;
  code: string;
  message: string;
  values?: TextValues;
  fields?: FieldFault[];
  requestId?: string;
}

export type ErrorText = Names & { status: number };

export function defineErrors<Code extends string>(
  errors: Record<Code, ErrorText>,
): Record<Code, ErrorText> {
  return errors;
}

export type NoticeText = Record<Language, { title: string; body: string }>;

export function defineNotices<Kind extends string>(
  notices: Record<Kind, NoticeText>,
): Record<Kind, NoticeText> {
  return notices;
}

/** Fills `%{name}` placeholders. A value in both languages is shown in the reader's. */
export function fillText(text: string, language: Language, values: TextValues = {}): string {
  return text.replace(/%\{(\w+)\}/g, (_, name: string) => {
    const value = values[name] ?? '';
    return typeof value === 'object' ? value[language] : String(value);
  });
}

/** What a client throws when the server refuses a call, or cannot be reached. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly values?: TextValues;
  readonly fields?: FieldFault[];

  constructor(body: ErrorBody) {
    super(body.message);
    this.status = body.status;
    this.code = body.code;
    this.values = body.values;
    this.fields = body.fields;
  }

  /** Whether the same call may work later. Otherwise the answer is final. */
  get isTemporary(): boolean {
    return this.status >= 500 || this.status === 429 || this.status === 401;
  }
}
