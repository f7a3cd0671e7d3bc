import type { INestApplicationContext } from '@nestjs/common';
import { subHours } from 'date-fns';
import type { Transaction } from '../../src/database/database.js';
import type { NewFile } from '../../src/files/files.service.js';
import type { Random } from './random.js';

export interface SeedContext {
  application: INestApplicationContext;
  transaction: Transaction;
  now: Date;
  random: Random;
  /** The files that the inserted rows refer to. They are written just before `transaction` commits. */
  files: NewFile[];
}

/** `ageDays` may be fractional. */
export function getPastDate({ now }: SeedContext, ageDays: number): Date {
  return subHours(now, ageDays * 24);
}

export function getItemBy<Item, Key extends keyof Item>(items: readonly Item[], key: Key, value: Item[Key]): Item {
  const item = items.find((candidate) => candidate[key] === value);
  if (item === undefined) {
    throw new Error(`The demo data has no item whose ${String(key)} is ${String(value)}`);
  }
  return item;
}
