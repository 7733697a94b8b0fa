import { type ErrorBody, type ErrorCode, type Language, describeError } from '@fleet/contracts';
import { HttpException, Logger } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Prisma } from '../generated/prisma/client';

const codeByStatus: Record<number, ErrorCode> = {
  401: 'signedOut',
  403: 'forbidden',
  404: 'notFound',
  413: 'tooLarge',
  503: 'unreachable',
};

/** A lost race for a unique value, and a row that is gone. */
const codeByPrismaCode: Record<string, ErrorCode> = {
  P2002: 'conflict',
  P2025: 'notFound',
};

function findRefusalCode(error: unknown): ErrorCode | undefined {
  if (error instanceof Prisma.PrismaClientKnownRequestError) return codeByPrismaCode[error.code];
  // Express's body parsers mark the errors that are the sender's fault with `expose`.
  const { expose, status: parserStatus } = Object(error) as { expose?: boolean; status?: number };
  const status = error instanceof HttpException ? error.getStatus() : expose && parserStatus;
  if (!status) return undefined;
  return codeByStatus[status] ?? (status < 500 ? 'invalidInput' : undefined);
}

/** Anything thrown, in the one error shape. A fault of ours is logged and never described. */
export function toErrorBody(error: unknown, language: Language): ErrorBody {
  const refusal =
    error instanceof ApiError ? error : new ApiError(findRefusalCode(error) ?? 'serverFault');
  if (refusal.code === 'serverFault') new Logger('Request').error(error);
  const { status, code, values, fields } = refusal;
  return { status, code, message: describeError({ code, values }, language), values, fields };
}
