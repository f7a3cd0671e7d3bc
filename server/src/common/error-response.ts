import { BadRequestException } from '@nestjs/common';
import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    statusCode: z.int(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorResponse' });
export type ErrorResponse = z.output<typeof errorResponseSchema>;

/** A 400 with one message for each invalid field. The first of them is the response's `message`. */
export class InvalidFieldsException extends BadRequestException {
  constructor(readonly fieldErrors: Record<string, string>) {
    super(Object.values(fieldErrors)[0]);
  }
}
