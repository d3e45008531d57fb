import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { AuthorizedProfile } from '../access/profile-access.ts';
import type { Database } from '../database/database.ts';

type ParameterName = 'id' | 'ownerUserId' | 'patientId' | 'authorizedAt';

/** SQL expressions for the fields of an `AuthorizedProfile`. They have no value to branch on. */
export type ProfileParameters = { [Name in ParameterName]: RawBuilder<AuthorizedProfile[Name]> };

class Placeholder {
  readonly name: ParameterName;

  constructor(name: ParameterName) {
    this.name = name;
  }
}

const PROFILE_PARAMETERS: ProfileParameters = {
  id: sql`${new Placeholder('id')}`,
  ownerUserId: sql`${new Placeholder('ownerUserId')}`,
  patientId: sql`${new Placeholder('patientId')}`,
  authorizedAt: sql`${new Placeholder('authorizedAt')}`,
};

/**
 * Compiles a query whose only input is the profile once, and returns a function that runs it. It is
 * for Home, where building the SQL takes as long as the rest of the request.
 */
export function defineProfileQuery<Row>(
  buildQuery: (database: Database, profile: ProfileParameters) => Compilable<Row>,
): (database: Database, profile: AuthorizedProfile) => Promise<Row[]> {
  let compiledQuery: CompiledQuery<Row> | undefined;

  return async (database, profile) => {
    compiledQuery ??= buildQuery(database, PROFILE_PARAMETERS).compile();

    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? profile[parameter.name] : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...compiledQuery, parameters });
    return rows;
  };
}
