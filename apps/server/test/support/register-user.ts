import { createSession } from '../../src/access/sessions.ts';
import type { ServerDependencies } from '../../src/server-dependencies.ts';

/** Creates an account and a session without the emailed code, which would be much of a test's work. */
export async function registerUser(
  dependencies: ServerDependencies,
  { phone, email, language = 'en' },
) {
  const { id: userId } = await dependencies.database
    .insertInto('users')
    .values({
      phone,
      email,
      confirmedEmail: email,
      language,
      createdAt: dependencies.clock.now().toISOString(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  return { userId, token: await createSession(dependencies, userId) };
}
