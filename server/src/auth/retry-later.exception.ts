import { HttpException, HttpStatus } from '@nestjs/common';
import { formatDistanceStrict } from 'date-fns';

export class RetryLaterException extends HttpException {
  constructor(reason: string, retryAt: Date, now: Date) {
    const duration = formatDistanceStrict(retryAt, now, { unit: 'minute', roundingMethod: 'ceil' });
    super(`${reason}, so please try again in ${duration}.`, HttpStatus.TOO_MANY_REQUESTS);
  }
}
