import { applyDecorators, HttpCode, HttpStatus, Param, SerializeOptions } from '@nestjs/common';
import { ApiDefaultResponse, ApiNoContentResponse, ApiOkResponse, ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';
import { errorResponseSchema } from './error-response.js';
import { idSchema } from './field-schemas.js';

/** Documents the response, and strips every field that `schema` does not declare. */
export function JsonResponse(schema: z.ZodType, status = HttpStatus.OK): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    SerializeOptions({ schema }),
    ApiResponse({ status, standardSchema: schema }),
    ApiDefaultResponse({ standardSchema: errorResponseSchema }),
  );
}

/** Documents a response that is a page or a file. */
export function RawResponse(mediaType: string): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.OK),
    ApiOkResponse({ content: { [mediaType]: { schema: { type: 'string' } } } }),
    ApiDefaultResponse({ standardSchema: errorResponseSchema }),
  );
}

export function EmptyResponse(): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.NO_CONTENT),
    ApiNoContentResponse(),
    ApiDefaultResponse({ standardSchema: errorResponseSchema }),
  );
}

export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
