import { screen } from '@testing-library/react-native';
import {
  createTestContext,
  pressControl,
  renderApp,
} from '../../test/renderApp';

test('a rendering error shows a message from which the app restarts', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  let isBroken = true;
  function Gradient() {
    if (isBroken) {
      throw new Error('Gradient failed to render');
    }
    return null;
  }
  await renderApp(createTestContext(), { Gradient });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  await pressControl('Restart Flagside');

  expect(screen.getByTestId('beach-row')).toBeOnTheScreen();
});
