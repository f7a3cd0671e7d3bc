import {
  customType,
  numeric,
  type PgNumericNumberBuilderInitial,
  type PgTimestampBuilderInitial,
  timestamp,
} from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives the round trip through a `Date` in a cursor. */
export function timestampMs(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function salaryLpa(): PgNumericNumberBuilderInitial<''> {
  return numeric({ precision: 5, scale: 2, mode: 'number' });
}

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const tsquery = customType<{ data: string }>({ dataType: () => 'tsquery' });
