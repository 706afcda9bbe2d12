import { fireEvent, screen } from '@testing-library/react-native';
import { buildBeach, buildReport, buildSession } from '../../../test/builders';
import {
  advanceTime,
  openBeach,
  pressControl,
  setTime,
} from '../../../test/renderApp';
import { renderSearch, typeQuery } from '../../../test/searchActions';

const FUTURE_SESSION = buildSession({
  provider: 'volunteerLifesavers',
  start: '2027-02-06T09:00:00+11:00',
  end: '2027-02-06T16:30:00+11:00',
});
const BEACH = buildBeach({ patrolSessions: [buildSession(), FUTURE_SESSION] });
const FUTURE_DATE = new Date(2027, 1, 6, 12);

async function pickValue(buttonName, value) {
  await pressControl(buttonName);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value);
  await advanceTime();
}

async function searchOnDate(beach, date, query = 'bondi') {
  const context = await renderSearch([beach]);
  await pressControl('Future patrol', 'switch');
  await pickValue(/^Date/, date);
  await typeQuery(query);
  return context;
}

function getLastSearchParameters(server) {
  return Object.fromEntries(
    server.listRequestUrls(/search/).at(-1).searchParams,
  );
}

test('acceptance check 5: a place with no sessions on the date shows the empty message', async () => {
  await searchOnDate(BEACH, new Date(2027, 1, 9, 12), 'syd');

  await pressControl(/Beaches near Sydney/);

  expect(
    screen.getByText('No beaches match. Try a nearby town.'),
  ).toBeOnTheScreen();
});

test('an empty result says when rosters do not reach the date', async () => {
  await searchOnDate(buildBeach({ rosterEndDate: '2027-01-31' }), FUTURE_DATE);

  expect(
    screen.getByText('Patrol times not published for 1 beach on this date.'),
  ).toBeOnTheScreen();
});

test("a row shows that day's hours and provider, not today's status", async () => {
  await searchOnDate(BEACH, FUTURE_DATE);

  expect(screen.getByText('Surf lifesavers 9 am – 4:30 pm')).toBeOnTheScreen();
  expect(screen.queryByText('Patrolled now')).toBeNull();
});

test('a closed beach is listed with "Closed now"', async () => {
  await searchOnDate(
    { ...BEACH, activeReports: [buildReport({ type: 'closure' })] },
    FUTURE_DATE,
  );

  expect(screen.getByText('Closed now')).toBeOnTheScreen();
});

test('the date carries into Beach Detail', async () => {
  const { server } = await searchOnDate(BEACH, FUTURE_DATE);

  await openBeach();

  expect(server.listRequestUrls(/beaches\/bondi$/)[0].search).toBe(
    '?date=2027-02-06',
  );
  expect(screen.getByTestId('patrol-card')).toHaveTextContent(
    /Sat 6 FebSurf lifesavers 9 am – 4:30 pm/,
  );
});

test('a chosen time is sent as the clock reads', async () => {
  const { server } = await searchOnDate(BEACH, FUTURE_DATE);

  await pickValue(/^Time/, new Date(2027, 1, 6, 16, 30));

  expect(getLastSearchParameters(server).time).toBe('16:30');
});

test('clearing the time searches the whole day again', async () => {
  const { server } = await searchOnDate(BEACH, FUTURE_DATE);
  await pickValue(/^Time/, new Date(2027, 1, 6, 16, 30));

  await pressControl('Clear time');

  expect(getLastSearchParameters(server)).toEqual({
    query: 'bondi',
    date: '2027-02-06',
  });
});

test.each([7, 23])(
  'regression case 4: picking 16 January at %i:30 requests 2027-01-16',
  async (hour) => {
    const { server } = await searchOnDate(
      BEACH,
      new Date(2027, 0, 16, hour, 30),
    );

    expect(getLastSearchParameters(server).date).toBe('2027-01-16');
  },
);

test('regression case 4: on 16 January the picker ends on 15 July', async () => {
  await renderSearch([BEACH], '2027-01-16T07:30:00+11:00');
  await pressControl('Future patrol', 'switch');

  await pressControl(/^Date/);

  expect(screen.getByTestId('date-time-picker').props).toMatchObject({
    minimumDate: new Date(2027, 0, 16),
    maximumDate: new Date(2027, 6, 15, 23, 59),
  });
});

test('a chosen date that has passed becomes today', async () => {
  const { server } = await searchOnDate(BEACH, new Date(2027, 0, 16, 12));

  await setTime('2027-01-17T00:00:00+11:00');

  expect(getLastSearchParameters(server).date).toBe('2027-01-17');
});

test('the default date stays the same after midnight', async () => {
  const { server } = await renderSearch([BEACH], '2027-01-16T23:58:00+11:00');
  await pressControl('Future patrol', 'switch');
  await setTime('2027-01-17T00:01:00+11:00');

  await typeQuery('bondi');

  expect(getLastSearchParameters(server).date).toBe('2027-01-17');
});
