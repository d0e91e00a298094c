import { describe, expect, it } from 'vitest';

import { createOutdatedDatabase } from '../../../test/migrations';

describe('runMigrations', () => {
  it('stops after the migration with lastMigrationNumber', async () => {
    const { pool } = await createOutdatedDatabase('0002_realtime');

    const { rows } = await pool.query('SELECT name FROM schema_migrations ORDER BY id');

    expect(rows).toEqual([{ name: '0001_accounts' }, { name: '0002_realtime' }]);
  });

  it('applies the remaining migrations to a database that has the earlier ones', async () => {
    const database = await createOutdatedDatabase('0002_realtime');

    const server = await database.startUpgradedServer();

    const rows = await server.queryRows('SELECT name FROM schema_migrations');
    expect(rows).toContainEqual({ name: '0014_notification_settings' });
  });
});
