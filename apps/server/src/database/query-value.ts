import type { RawBuilder } from 'kysely';

/** A value, or an SQL expression of its type. */
export type QueryValue<Value> = Value | RawBuilder<Value>;
