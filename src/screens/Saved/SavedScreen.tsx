import type { JSX } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';

export function SavedScreen(): JSX.Element {
  return (
    <Screen>
      <ScreenTitle title="Saved" />
    </Screen>
  );
}
