import type { FileReply } from '@fleet/contracts';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
  StreamableFile,
} from '@nestjs/common';
import type { Response } from 'express';
import { type Observable, map } from 'rxjs';

const isFileReply = (result: unknown): result is FileReply =>
  ArrayBuffer.isView((result as FileReply | undefined)?.bytes);

/** Sends a `FileReply` as its bytes. */
@Injectable()
export class FileReplyInterceptor implements NestInterceptor {
  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    return next.handle().pipe(
      map((result: unknown) => {
        if (!isFileReply(result)) return result;
        const response = context.switchToHttp().getResponse<Response>();
        if (result.fileName) response.attachment(result.fileName);
        response.set('Content-Type', result.contentType);
        return new StreamableFile(result.bytes);
      }),
    );
  }
}
