import type { Compilable, RawBuilder } from 'kysely';
import type { AuthorizedProfile } from '../access/profile-access.ts';
import { createPlaceholder, defineCompiledQuery } from '../database/compiled-query.ts';
import type { Database } from '../database/database.ts';

type ParameterName = 'id' | 'ownerUserId' | 'patientId' | 'isSelf' | 'authorizedAt';

/** SQL expressions for the fields of an `AuthorizedProfile`. They have no value to branch on. */
export type ProfileParameters = { [Name in ParameterName]: RawBuilder<AuthorizedProfile[Name]> };

const PROFILE_PARAMETERS: ProfileParameters = {
  id: createPlaceholder('id'),
  ownerUserId: createPlaceholder('ownerUserId'),
  patientId: createPlaceholder('patientId'),
  isSelf: createPlaceholder('isSelf'),
  authorizedAt: createPlaceholder('authorizedAt'),
};

/** `defineCompiledQuery` for a query of one profile. `Input` has its other placeholders. */
export function defineProfileQuery<Row, Input = unknown>(
  buildQuery: (database: Database, profile: ProfileParameters) => Compilable<Row>,
): (database: Database, input: AuthorizedProfile & Input) => Promise<Row[]> {
  return defineCompiledQuery((database) => buildQuery(database, PROFILE_PARAMETERS));
}
