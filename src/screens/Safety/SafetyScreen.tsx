import type { JSX } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';

export function SafetyScreen(): JSX.Element {
  return (
    <Screen>
      <ScreenTitle title="Safety" />
    </Screen>
  );
}
