import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException, HttpStatus, Logger } from '@nestjs/common';
import type { Request, Response } from 'express';
import { isConcurrentChangeError, isDatabaseUnavailableError } from '../database/database-errors.js';
import { type ErrorResponse, InvalidFieldsException } from './error-response.js';
import { formatErrorForLog } from './errors.js';

const MIN_SERVER_ERROR_STATUS = 500;

/** Replaces the wording of Express and its body parser, which is technical and can quote the request. */
const UNROUTED_MESSAGES_BY_STATUS: Record<number, string> = {
  [HttpStatus.NOT_FOUND]: 'There is nothing at this address.',
  [HttpStatus.PAYLOAD_TOO_LARGE]: 'That is too much to send at once.',
};
const MALFORMED_REQUEST_MESSAGE = 'The request could not be read, because its address or JSON body is malformed.';

@Catch()
export class ErrorResponseFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorResponseFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const isRouted = host.switchToHttp().getRequest<Request>().route !== undefined;
    const body = createErrorResponse(error, isRouted);
    if (body.statusCode >= MIN_SERVER_ERROR_STATUS) {
      this.logger.error(formatErrorForLog(error));
    }

    // A route's own Content-Type and Cache-Control describe its success response only.
    const response = host.switchToHttp().getResponse<Response>();
    response.status(body.statusCode).type('json').set('Cache-Control', 'no-store').json(body);
  }
}

function createErrorResponse(error: unknown, isRouted: boolean): ErrorResponse {
  if (error instanceof InvalidFieldsException) {
    return { statusCode: error.getStatus(), message: error.message, fieldErrors: error.fieldErrors };
  }
  if (error instanceof HttpException) {
    const statusCode = error.getStatus();
    const unroutedMessage = UNROUTED_MESSAGES_BY_STATUS[statusCode] ?? MALFORMED_REQUEST_MESSAGE;
    return { statusCode, message: isRouted ? error.message : unroutedMessage };
  }
  if (isConcurrentChangeError(error)) {
    return { statusCode: HttpStatus.CONFLICT, message: 'This changed while you were saving, so please try again.' };
  }
  if (isDatabaseUnavailableError(error)) {
    return { statusCode: HttpStatus.SERVICE_UNAVAILABLE, message: 'Mauka is briefly unavailable.' };
  }
  return { statusCode: HttpStatus.INTERNAL_SERVER_ERROR, message: 'Something went wrong on our side.' };
}
