import {
  applyDecorators,
  BadRequestException,
  type NestInterceptor,
  ParseFilePipe,
  PayloadTooLargeException,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { catchError } from 'rxjs';

const MAX_TEXT_FIELD_COUNT = 5;

export interface UploadLimit {
  maxBytes: number;
  /** Tells the user which files are accepted. */
  message: string;
}

/** Buffers the multipart field `file`, up to the limit. */
export function FileUpload({ maxBytes, message }: UploadLimit): MethodDecorator {
  const sizeMessageInterceptor: NestInterceptor = {
    intercept: (_context, next) =>
      next.handle().pipe(
        catchError((error: unknown) => {
          throw error instanceof PayloadTooLargeException ? new PayloadTooLargeException(message) : error;
        }),
      ),
  };

  return applyDecorators(
    UseInterceptors(
      sizeMessageInterceptor,
      FileInterceptor('file', {
        limits: { fileSize: maxBytes, files: 1, fields: MAX_TEXT_FIELD_COUNT },
        defParamCharset: 'utf8',
      }),
    ),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } },
    }),
  );
}

export function RequiredFile(): ParameterDecorator {
  return UploadedFile(
    new ParseFilePipe({ exceptionFactory: () => new BadRequestException('Choose a file to upload.') }),
  );
}
