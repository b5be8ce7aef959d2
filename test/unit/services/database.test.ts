import { createDatabase } from '@/services/database';
import { MIGRATIONS } from '@/services/migrations';
import { createMissions } from '@/services/missions';
import { createSqlite } from '../../standIns/sqlite';

const mission = (id, more) => ({
  id,
  name: `Venera ${id}`,
  planet: 'venus',
  epochUtc: '1982-03-01T03:57:21.000Z',
  longitudeDeg: -57,
  solStart: 0,
  pinned: true,
  lander: null,
  createdAt: '2026-01-01T00:00:00.000Z',
  ...more,
});

let sql;
beforeEach(async () => {
  sql = await createSqlite();
});

async function launch(open = async () => sql) {
  const missions = createMissions(createDatabase(open));
  await missions.load();
  return { ...missions, now: missions.state.getState };
}

const column = async (query) => (await sql.getAllAsync(query, [])).flatMap(Object.values);
const storedIds = () => column('SELECT id FROM missions ORDER BY rowid');

test('missions come back whole and in order after an edit, a delete and a relaunch', async () => {
  const missions = await launch();
  await Promise.all(['c', 'b', 'a'].map((id) => missions.save(mission(id))));
  const edited = mission('c', { pinned: false, solStart: 1, longitudeDeg: 137.4417 });
  await Promise.all([missions.save(edited), missions.remove('b')]);

  expect(missions.now().items).toEqual([edited, mission('a')]);
  expect((await launch()).now().items).toEqual([edited, mission('a')]);
});

test.each(['🚀'.repeat(40), "'); DROP TABLE missions;--", '<b>&', '007'])(
  'the name %s is stored as typed',
  async (name) => {
    await (await launch()).save(mission('a', { name }));
    expect((await launch()).now().items[0].name).toBe(name);
  },
);

test.each([{ name: '   ' }, { longitudeDeg: 181 }, { lander: 'beagle2' }])(
  'a mission with %j never reaches the table',
  async (fault) => {
    await expect((await launch()).save(mission('a', fault))).rejects.toThrow();
    expect(await storedIds()).toEqual([]);
  },
);

test('the 1,001st mission is refused by the limit, and the others can still be edited', async () => {
  const missions = await launch();
  for (let count = 0; count < 1000; count++) await missions.save(mission(`${count}`));
  await expect(missions.save(mission('more'))).rejects.toThrow('up to 1,000 missions');
  await missions.save(mission('7', { name: 'Renamed' }));
  expect(await storedIds()).toHaveLength(1000);
  expect(await column("SELECT name FROM missions WHERE id = '7'")).toEqual(['Renamed']);
});

describe('migrations', () => {
  test('a database of the first version is brought up to date with its rows', async () => {
    await sql.execAsync(`${MIGRATIONS[0]} PRAGMA user_version = 1;`);
    await sql.runAsync(
      'INSERT INTO missions VALUES (?,?,?,?,?,?,?,?,?)',
      Object.values(mission('a')),
    );
    expect((await launch()).now().items).toEqual([mission('a')]);
    expect(await column('PRAGMA user_version')).toEqual([MIGRATIONS.length]);
  });

  test('one that fails at its end is undone whole, and runs again on a retry', async () => {
    let isFailing = true;
    const missions = await launch(async () => ({
      ...sql,
      async execAsync(text) {
        await sql.execAsync(text);
        if (isFailing && text.includes(MIGRATIONS[1])) throw new Error('disk I/O error');
      },
    }));
    expect(missions.now().status).toBe('failed');
    expect(await column('PRAGMA user_version')).toEqual([1]);
    expect(await column("SELECT name FROM sqlite_master WHERE type = 'table'")).toEqual([
      'missions',
    ]);

    isFailing = false;
    await missions.load();
    expect(await column('PRAGMA user_version')).toEqual([MIGRATIONS.length]);
  });
});

describe('faults', () => {
  beforeEach(async () => (await launch()).save(mission('a')));

  test('a database that cannot be opened says so, and opens whole on a retry', async () => {
    const open = jest
      .fn()
      .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'))
      .mockResolvedValue(sql);
    const missions = await launch(open);
    expect(missions.now()).toMatchObject({
      status: 'failed',
      failure: 'Your saved data could not be opened.',
    });
    await missions.load();
    expect(missions.now()).toMatchObject({ status: 'ready', failure: null, items: [mission('a')] });
  });

  test('a repeated failure notifies subscribers once', async () => {
    const missions = createMissions(createDatabase(() => Promise.reject(new Error('locked'))));
    const listener = jest.fn();
    missions.state.subscribe(listener);
    await missions.load();
    await missions.load();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('one from a newer version is neither read nor written', async () => {
    await sql.execAsync('PRAGMA user_version = 999');
    const missions = await launch();
    expect(missions.now().failure).toContain('newer version');
    await expect(missions.save(mission('b'))).rejects.toThrow('newer version');
    await expect(missions.remove('a')).rejects.toThrow('newer version');
    expect(await storedIds()).toEqual(['a']);
    expect(await column('PRAGMA user_version')).toEqual([999]);
  });

  test('a failed write changes nothing, and the next one works', async () => {
    const missions = await launch();
    await sql.execAsync('PRAGMA query_only = ON');
    await expect(missions.save(mission('b'))).rejects.toThrow('readonly');
    await expect(missions.save(mission('a', { name: 'Other' }))).rejects.toThrow('readonly');
    await expect(missions.remove('a')).rejects.toThrow('readonly');
    expect(missions.now().items).toEqual([mission('a')]);

    await sql.execAsync('PRAGMA query_only = OFF');
    await missions.save(mission('b'));
    expect((await launch()).now().items).toEqual([mission('a'), mission('b')]);
  });

  test('a write that fails halfway is undone', async () => {
    const write = createDatabase(async () => sql).write(async ({ execAsync }) => {
      await execAsync('DELETE FROM missions');
      await execAsync('DELETE FROM nowhere');
    });
    await expect(write).rejects.toThrow('no such table');
    expect(await storedIds()).toEqual(['a']);
  });

  test.each(["planet = 'pluto'", "epochUtc = '2012-02-30T00:00:00Z'", "longitudeDeg = 'east'"])(
    'a row with %s hides no other, and stays in the table',
    async (damage) => {
      await (await launch()).save(mission('b'));
      await sql.execAsync(`UPDATE missions SET ${damage} WHERE id = 'a'`);
      const missions = await launch();
      expect(missions.now()).toMatchObject({ items: [mission('b')], unreadableCount: 1 });
      await missions.save(mission('c'));
      await missions.remove('b');
      expect(await storedIds()).toEqual(['a', 'c']);
    },
  );
});
