import {
  applyDecorators,
  BadRequestException,
  type NestInterceptor,
  ParseFilePipe,
  PayloadTooLargeException,
  UnsupportedMediaTypeException,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes, type SchemaObject } from '@nestjs/swagger';
import { catchError } from 'rxjs';

const MAX_TEXT_FIELD_COUNT = 5;
const MAX_TEXT_FIELD_BYTES = 4096;

export interface UploadLimit {
  maxBytes: number;
  /** Tells the user which files are accepted. */
  message: string;
}

/** Buffers the multipart field `file`, up to the limit. `textFields` documents the other, optional fields. */
export function FileUpload(
  { maxBytes, message }: UploadLimit,
  textFields: Record<string, SchemaObject> = {},
): MethodDecorator {
  const errorMessageInterceptor: NestInterceptor = {
    intercept: (_context, next) =>
      next.handle().pipe(
        catchError((error: unknown) => {
          throw rewordMulterError(error, message);
        }),
      ),
  };

  return applyDecorators(
    UseInterceptors(
      errorMessageInterceptor,
      FileInterceptor('file', {
        limits: { fileSize: maxBytes, files: 1, fields: MAX_TEXT_FIELD_COUNT, fieldSize: MAX_TEXT_FIELD_BYTES },
        defParamCharset: 'utf8',
      }),
    ),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' }, ...textFields },
      },
    }),
  );
}

/** Nest reports a Multer error with Multer's own wording, and keeps the original as `cause`. */
function rewordMulterError(error: unknown, sizeMessage: string): unknown {
  if (error instanceof PayloadTooLargeException) {
    return new PayloadTooLargeException(sizeMessage);
  }
  if (error instanceof UnsupportedMediaTypeException || (error instanceof BadRequestException && error.cause)) {
    return new BadRequestException('The upload could not be read, so please choose the file again.');
  }
  return error;
}

export function RequiredFile(): ParameterDecorator {
  return UploadedFile(
    new ParseFilePipe({ exceptionFactory: () => new BadRequestException('Choose a file to upload.') }),
  );
}
