import { Injectable, StandardSchemaValidationPipe } from '@nestjs/common';
import { z } from 'zod';
import { InvalidFieldsException } from './error-response.js';

// Applies where a schema has no message of its own. Zod's defaults do not name the field.
z.config({
  customError: ({ path, input }) => {
    const subject = path?.length ? `The field "${String(path[0])}"` : 'The request body';
    return `${subject} is ${input === undefined ? 'required' : 'not valid'}.`;
  },
});

@Injectable()
export class RequestValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) => {
        const fieldErrors: Record<string, string> = {};
        for (const { path, message } of issues) {
          const fieldName = typeof path?.[0] === 'string' ? path[0] : 'request';
          fieldErrors[fieldName] ??= message;
        }
        return new InvalidFieldsException(fieldErrors);
      },
    });
  }
}
