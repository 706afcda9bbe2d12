import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildBeach, buildReport, buildSession } from '../../../test/builders';
import {
  createTestContext,
  openBeach,
  renderApp,
} from '../../../test/renderApp';

const CLOSURE_NOTE = 'Large sets are closing out across the bay. '
  .repeat(4)
  .slice(0, 140);

const BEACH = buildBeach({
  hazardRating: 9,
  hazardLabel: 'extreme',
  patrolSessions: [buildSession({ start: '2027-01-16T11:00:00+11:00' })],
  activeReports: [buildReport({ type: 'closure', note: CLOSURE_NOTE })],
});

/** Lists the props of `element` and its ancestors that would clip large text. */
function listSizeLimits(element) {
  if (element === null) {
    return [];
  }
  const { height, maxHeight } = StyleSheet.flatten(element.props.style) ?? {};
  const limits = [height, maxHeight, element.props.numberOfLines].filter(
    (limit) => typeof limit === 'number',
  );
  return [...limits, ...listSizeLimits(element.parent)];
}

test.each(['Patrolled later today', 'Extreme'])(
  'regression case 15: nothing limits the size of "%s" in a row',
  async (text) => {
    await renderApp(createTestContext([BEACH]));

    expect(listSizeLimits(screen.getByText(text))).toEqual([]);
  },
);

test('regression case 15: nothing limits the size of a 140-character closure note', async () => {
  await renderApp(createTestContext([BEACH]));
  await openBeach();

  expect(listSizeLimits(screen.getByText(new RegExp(CLOSURE_NOTE)))).toEqual(
    [],
  );
});
