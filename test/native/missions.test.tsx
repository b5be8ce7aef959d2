import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { App } from '@/app/App';
import { landerWithId } from '@/models/landers';
import { landingOf } from '@/models/mission';
import { createServices } from '@/services/services';
import { createDevice } from '../standIns/device';

let device;

beforeEach(async () => {
  device = await createDevice('2023-10-01T17:12:27Z');
  const { missions } = createServices(device);
  for (const id of ['curiosity', 'spirit']) {
    const lander = landerWithId(id);
    const createdAt = '2023-01-01T00:00:00Z';
    await missions.save({ id, name: lander.name, pinned: true, createdAt, ...landingOf(lander) });
  }
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function openMissionList() {
  render(<App services={createServices(device)} />);
  fireEvent.press(await screen.findByTestId('missions-row'));
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function getStoredNames() {
  const rows = await device.sqlite.getAllAsync('SELECT name FROM missions ORDER BY rowid', []);
  return rows.map(({ name }) => name);
}

test('the date picker fills the epoch field', async () => {
  device.DatePicker = function DatePicker({ onPick }) {
    return <Button title="Done" onPress={() => onPick(Date.UTC(2012, 7, 6, 5, 17))} />;
  };
  await openMissionList();
  await pressLabel('Add a mission');
  await pressLabel('Pick a date and time');
  await pressText('Done');
  expect(await screen.findByTestId('mission-epoch')).toHaveDisplayValue('2012-08-06 05:17:00');
});

test('with 1,000 missions, Add shows the limit instead of the form', async () => {
  await device.sqlite.execAsync(`
    WITH RECURSIVE counter(value) AS (SELECT 3 UNION ALL SELECT value + 1 FROM counter WHERE value < 1000)
    INSERT INTO missions
    SELECT value, name, planet, epochUtc, longitudeDeg, solStart, pinned, lander, createdAt
    FROM counter, missions WHERE id = 'spirit'`);
  await openMissionList();
  await pressLabel('Add a mission');
  expect(await screen.findByText(/You can keep up to 1,000 missions/)).toBeOnTheScreen();
  expect(screen.queryByText('New mission')).toBeNull();
});

describe('when the database cannot be opened', () => {
  beforeEach(() => {
    device.openDatabase = jest.fn().mockRejectedValue(new Error('SQLITE_CANTOPEN'));
  });

  test('the Clock still renders', async () => {
    render(<App services={createServices(device)} />);
    await screen.findByText('Your missions could not be opened');
    expect(screen.getByTestId('mean-time')).toHaveTextContent(/^\d\d:\d\d:\d\d$/);
  });

  test('a failed retry is reported', async () => {
    await openMissionList();
    await pressText('Try again');
    expect(await screen.findByText('Saved data is still out of reach')).toBeOnTheScreen();
  });

  test('Orbit still renders', async () => {
    await openMissionList();
    await pressText('Orbit');
    expect(await screen.findByTestId('distance-km')).toHaveTextContent(/\d km$/);
  });

  test('a retry loads the stored missions', async () => {
    await openMissionList();
    await screen.findByText('Your saved data could not be opened. Nothing has been erased.');
    device.openDatabase.mockResolvedValue(device.sqlite);
    await pressText('Try again');
    expect(await screen.findAllByTestId('mission-card')).toHaveLength(2);
  });
});

test('a database from a newer version asks for an update and keeps its rows', async () => {
  await device.sqlite.execAsync('PRAGMA user_version = 999');
  await openMissionList();
  expect(await screen.findByText(/saved by a newer version of Othernoon/)).toBeOnTheScreen();
  expect(await getStoredNames()).toEqual(['Curiosity', 'Spirit']);
});

test('an unreadable row is reported, and the other missions are listed', async () => {
  await device.sqlite.execAsync("UPDATE missions SET planet = 'pluto' WHERE id = 'spirit'");
  await openMissionList();
  expect(await screen.findByText(/1 saved mission could not be read/)).toBeOnTheScreen();
  expect(screen.getByTestId('mission-sol')).toHaveTextContent('3965');
  expect(await getStoredNames()).toEqual(['Curiosity', 'Spirit']);
});

describe('when writes fail', () => {
  beforeEach(async () => {
    await device.sqlite.execAsync('PRAGMA query_only = ON');
    await openMissionList();
  });

  test('the form keeps its values, and a later Save stores them', async () => {
    await pressLabel('Add a mission');
    await pressText('Phoenix');
    await pressText('Save');
    await screen.findByText(/The mission could not be saved/);

    await device.sqlite.execAsync('PRAGMA query_only = OFF');
    await pressText('Save');
    await screen.findByText('Lander clocks');
    expect(await getStoredNames()).toEqual(['Curiosity', 'Spirit', 'Phoenix']);
  });

  test('a deletion shows an error and keeps the mission', async () => {
    await pressText('Spirit');
    await pressLabel('Delete mission');
    await pressText('Delete');
    expect(await screen.findByText(/The mission could not be deleted/)).toBeOnTheScreen();
    expect(await getStoredNames()).toEqual(['Curiosity', 'Spirit']);
  });

  test('unpinning shows an error and keeps the pin', async () => {
    await pressLabel('Unpin Spirit');
    expect(await screen.findByText(/The pin could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Unpin Spirit')).toBeOnTheScreen();
  });
});
