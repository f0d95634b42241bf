import pg from "pg";

// SQLSTATEs: a lost connection, no resources, a shutdown, a lock or idle timeout, and a standby after a failover.
const PASSING_STATES = /^(08|53|57|55P03|25P03|25006)/;

/** PostgreSQL is out of reach or too busy. Whether a commit took effect is not known. */
export class DatabaseUnavailable extends Error {
  name = "DatabaseUnavailable";

  constructor(cause) {
    super(`PostgreSQL is unavailable: ${cause.message || cause.code}`, { cause });
    this.code = cause.code;
  }
}

/** Throws what `pg` threw. It tells of lost connections and timeouts with plain errors, which have no code. */
export function rethrow(error) {
  const isPassing =
    error instanceof pg.DatabaseError
      ? PASSING_STATES.test(error.code)
      : ["Error", "AggregateError"].includes(error.name);
  throw isPassing ? new DatabaseUnavailable(error) : error;
}
