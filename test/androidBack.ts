import { BackHandler, Platform } from 'react-native';
import { applyChange } from './renderApp';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Call it before rendering. Returns a function that presses Android's back
 * button: the newest listener runs first, until one handles the press.
 */
export function installAndroidBack(): () => Promise<void> {
  const listeners = new Set<BackListener>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () =>
    applyChange(() => {
      [...listeners].reverse().some((listener) => listener());
    });
}
