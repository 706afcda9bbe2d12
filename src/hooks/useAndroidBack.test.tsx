import { screen } from '@testing-library/react-native';
import { installAndroidBack } from '../../test/androidBack';
import { getMapProps, renderMap } from '../../test/mapScreen';
import { pressControl } from '../../test/renderApp';
import { renderSearch, typeQuery } from '../../test/searchActions';

afterEach(() => jest.restoreAllMocks());

test('back leaves a chosen place and stays on Search', async () => {
  const pressBack = installAndroidBack();
  await renderSearch();
  await typeQuery('syd');
  await pressControl(/Beaches near Sydney/);

  await pressBack();

  expect(screen.getByDisplayValue('syd')).toBeOnTheScreen();
});

test('back closes the pin card and stays on Map', async () => {
  const pressBack = installAndroidBack();
  await renderMap();
  await pressControl('Bondi Beach pin');

  await pressBack();

  expect(getMapProps().selectedPinId).toBeNull();
  expect(screen.getByLabelText(/^Legend/)).toBeOnTheScreen();
});
