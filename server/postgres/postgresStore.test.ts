import { createScratchSchema } from '@/test/linkServer';
import { describeWith } from '@/test/prerequisites';
import { createPostgresStore } from './postgresStore';
import { migrate, sweep } from './upkeep';

const NOW = new Date('2027-01-07T08:00:00Z');
const SOON = new Date('2027-01-08T08:00:00Z');
const LATER = new Date('2027-01-14T08:00:00Z');
const ROOM = 1000;

describeWith('PostgreSQL')('the PostgreSQL store', () => {
  let schema, store;
  beforeEach(async () => {
    schema = await createScratchSchema();
    await migrate(schema.pool);
    store = createPostgresStore(schema.pool, ROOM);
  });
  afterEach(() => schema.drop());

  async function put(id: string, size: number, expiresAt = LATER) {
    return (await store.put({ id, body: Buffer.alloc(size), expiresAt }, NOW)).outcome;
  }

  const storedRows = async () => (await schema.pool.query('SELECT id, body FROM handouts')).rows;

  test('erases the bytes of a revoked handout', async () => {
    await put('a', 10);
    await store.revoke('a', LATER);
    expect(await storedRows()).toEqual([{ id: 'a', body: null }]);
  });

  test('takes uploads until the storage is full', async () => {
    const outcomes = [await put('a', ROOM - 1), await put('b', 1), await put('c', 1)];
    expect(outcomes).toEqual(['created', 'created', 'full']);
  });

  test('recognises a repeated upload when the storage is full', async () => {
    await put('a', ROOM);
    expect(await put('a', ROOM)).toBe('repeated');
  });

  test('frees a revoked handout’s room once, however often it is revoked', async () => {
    await put('a', ROOM);
    await store.revoke('a', LATER);
    await store.revoke('a', LATER);
    expect([await put('b', ROOM), await put('c', 1)]).toEqual(['created', 'full']);
  });

  test('frees a swept handout’s room', async () => {
    await put('a', ROOM, SOON);
    await sweep(schema.pool, SOON);
    expect(await put('b', ROOM)).toBe('created');
  });

  test('sweeps all that has expired, beyond one batch, and nothing else', async () => {
    await Promise.all(Array.from({ length: 450 }, (_, index) => put(`old${index}`, 1, SOON)));
    await put('live', 1);
    expect(await sweep(schema.pool, SOON)).toBe(450);
    expect(await storedRows()).toMatchObject([{ id: 'live' }]);
  });
});
