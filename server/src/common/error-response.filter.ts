import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException, HttpStatus, Logger } from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { isConcurrentChangeError, isDatabaseUnavailableError } from '../database/database-errors.js';
import { type ErrorResponse, InvalidFieldsException } from './error-response.js';
import { formatErrorForLog } from './errors.js';

const MIN_SERVER_ERROR_STATUS = 500;

/** Express's body parser reports a client's fault with a `status` property instead of an `HttpException`. */
const middlewareErrorSchema = z.object({ status: z.int().min(400).lt(MIN_SERVER_ERROR_STATUS), message: z.string() });

@Catch()
export class ErrorResponseFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorResponseFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const body = createErrorResponse(error);
    if (body.statusCode >= MIN_SERVER_ERROR_STATUS) {
      this.logger.error(formatErrorForLog(error));
    }

    // A route's own Content-Type and Cache-Control describe its success response only.
    const response = host.switchToHttp().getResponse<Response>();
    response.status(body.statusCode).type('json').set('Cache-Control', 'no-store').json(body);
  }
}

function createErrorResponse(error: unknown): ErrorResponse {
  if (error instanceof InvalidFieldsException) {
    return { statusCode: error.getStatus(), message: error.message, fieldErrors: error.fieldErrors };
  }
  if (error instanceof HttpException) {
    return { statusCode: error.getStatus(), message: error.message };
  }
  if (isConcurrentChangeError(error)) {
    return { statusCode: HttpStatus.CONFLICT, message: 'This changed while you were saving, so please try again.' };
  }
  if (isDatabaseUnavailableError(error)) {
    return { statusCode: HttpStatus.SERVICE_UNAVAILABLE, message: 'Mauka is briefly unavailable.' };
  }

  const { data: middlewareError } = middlewareErrorSchema.safeParse(error);
  if (middlewareError) {
    return { statusCode: middlewareError.status, message: `The request was refused: ${middlewareError.message}.` };
  }
  return { statusCode: HttpStatus.INTERNAL_SERVER_ERROR, message: 'Something went wrong on our side.' };
}
