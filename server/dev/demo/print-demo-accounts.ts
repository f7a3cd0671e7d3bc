import { desc, inArray } from 'drizzle-orm';
import type { Database } from '../../src/database/database.js';
import { users } from '../../src/database/tables/index.js';
import { DEMO_EMAILS } from './accounts.data.js';

/** Prints only the accounts that exist: a database may have had users before seeding, and accounts can be deleted. */
export async function printDemoAccounts(database: Database): Promise<void> {
  const accounts = await database
    .select({ email: users.email })
    .from(users)
    .where(inArray(users.email, Object.values(DEMO_EMAILS)))
    .orderBy(users.role, desc(users.email));
  for (const { email } of accounts) {
    console.log(`Demo account: ${email}`);
  }
}
