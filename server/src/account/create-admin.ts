import { eq, isNull, or } from 'drizzle-orm';
import { emailSchema } from '../auth/auth.schemas.js';
import { ConfigurationError } from '../config/configuration-error.js';
import type { Database } from '../database/database.js';
import { type UserRow, users } from '../database/tables/index.js';

/** Refuses the address of a seeker or a recruiter, because a role never changes. */
export async function createAdmin(database: Database, emailArgument: string): Promise<UserRow> {
  const { data: email } = emailSchema.safeParse(emailArgument);
  if (!email) {
    throw new ConfigurationError(`EMAIL is not an e-mail address: "${emailArgument}". Usage: admin:create -- EMAIL`);
  }

  const [admin] = await database
    .insert(users)
    .values({ email, role: 'admin', createdAt: new Date() })
    .onConflictDoUpdate({
      target: users.email,
      set: { role: 'admin' },
      setWhere: or(isNull(users.role), eq(users.role, 'admin')),
    })
    .returning();
  if (!admin) {
    throw new ConfigurationError(`EMAIL already belongs to a seeker or a recruiter: ${email}`);
  }
  return admin;
}
