import type { Pool } from "pg";

/**
 * Runs `operation`, unless another connection holds the lock `lockName`. The lock belongs to a connection, so
 * PostgreSQL releases it as soon as its process is killed.
 */
export async function runUnlessLocked(
  pool: Pool,
  lockName: string,
  operation: () => Promise<void>,
): Promise<void> {
  const connection = await pool.connect();
  try {
    const { rows } = await connection.query<{ isAcquired: boolean }>(
      'select pg_try_advisory_lock(hashtext($1)) as "isAcquired"',
      [lockName],
    );
    if (!rows[0]?.isAcquired) return;
    await operation();
    await connection.query("select pg_advisory_unlock(hashtext($1))", [lockName]);
  } finally {
    // Closed, not reused: after a failure it still holds the lock.
    connection.release(true);
  }
}
