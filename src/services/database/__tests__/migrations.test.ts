import { FakeDatabase } from '../../../../test/fakes/FakeDatabase';
import { readSchemaFixture } from '../../../../test/fixtures/readSchemaFixture';
import { migrateDatabase, MIGRATIONS, NewerSchemaError } from '../migrations';
import { openUserData } from '../openUserData';

const SCHEMA_VERSIONS = MIGRATIONS.map((_sql, index) => index + 1);

function listSchemaStatements(database: FakeDatabase) {
  return database
    .selectRows<{ sql: string }>('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name')
    .map(({ sql }) => sql.replace(/\s+/g, ' '));
}

describe.each(SCHEMA_VERSIONS)('the fixture of schema version %d', (schemaVersion) => {
  const loadFixture = () => FakeDatabase.create(readSchemaFixture(schemaVersion));

  it('exists, with its version and rows in every table', async () => {
    const contents = (await loadFixture()).dumpContents();

    expect(contents.schemaVersion).toBe(schemaVersion);
    expect(Object.entries(contents.tables).filter(([, rows]) => rows.length === 0)).toEqual([]);
  });

  it('migrates to the schema of a fresh install', async () => {
    const [database, freshDatabase] = [await loadFixture(), await FakeDatabase.create()];

    await Promise.all([migrateDatabase(database), migrateDatabase(freshDatabase)]);

    expect(listSchemaStatements(database)).toEqual(listSchemaStatements(freshDatabase));
    expect(database.dumpContents().schemaVersion).toBe(MIGRATIONS.length);
  });

  it('opens with its favorites in the order added', async () => {
    const { favorites } = await openUserData(await loadFixture());

    expect(await favorites.listFavorites()).toMatchObject([
      { id: 'favorite-d', targetKind: 'sign', targetId: 'sign:3.27', createdAt: '2026-02-01T09:00:00.000Z' },
      { targetKind: 'article', targetId: 'admin:12.8' },
      { targetKind: 'clause', targetId: 'clause:2.7' },
      { targetKind: 'act', targetId: 'act:plenum-20' },
    ]);
  });

  it('opens with its checklist runs whole', async () => {
    const { checklistRuns } = await openUserData(await loadFixture());

    const runs = await Promise.all(
      (await checklistRuns.listRuns()).map(({ id }) => checklistRuns.getRun(id)),
    );

    expect(runs).toMatchObject([
      {
        templateId: 'bus',
        state: 'inProgress',
        finishedAt: null,
        isDamaged: false,
        answers: [{ note: 'уточнить' }],
      },
      {
        templateId: 'driver',
        state: 'finished',
        finishedAt: '2026-02-05T09:10:00.000Z',
        checkedCount: 3,
        violationCount: 1,
        isDamaged: false,
        answers: [
          { itemId: 'item-1', itemText: 'Права', checked: true },
          { finding: 'violation', partId: 'admin:12.6:0', note: 'Д\'Артаньян, "А001АА" 🚓\nвторая строка' },
          { finding: 'notApplicable' },
        ],
      },
    ]);
  });

  it('opens with its quiz attempts whole, and abandons the one in progress', async () => {
    const { quizAttempts } = await openUserData(await loadFixture());

    const attempts = await Promise.all(
      (await quizAttempts.listAttempts()).map(({ id }) => quizAttempts.getAttempt(id)),
    );

    expect(attempts).toMatchObject([
      { id: 'attempt-in-progress', state: 'abandoned', answers: [{ chosen: 2 }] },
      { state: 'abandoned', isDamaged: false, answers: [] },
      { state: 'timedOut', timed: true, answers: [{ chosen: null, correct: false }] },
      {
        state: 'finished',
        category: 'fines',
        timed: false,
        total: 2,
        correct: 1,
        durationSec: 41,
        answers: [{ correct: true }, { correct: false }],
      },
    ]);
  });
});

it('rolls a failed migration back whole', async () => {
  const database = await FakeDatabase.create('CREATE TABLE quiz_attempts (id TEXT)');

  await expect(migrateDatabase(database)).rejects.toThrow('already exists');

  expect(database.dumpContents()).toEqual({ schemaVersion: 0, tables: { quiz_attempts: [] } });
});

it('rejects a database from a newer version', async () => {
  const database = await FakeDatabase.create(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(openUserData(database)).rejects.toThrow(NewerSchemaError);
});
