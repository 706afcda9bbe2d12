import type { JSX } from 'react';
import { HeaderBar } from '../../components/HeaderBar';
import { IconDisc } from '../../components/IconDisc';
import { PatrolFlagPair } from '../../components/PatrolFlagPair';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useCore } from '../../hooks/useStores';
import { brandColors } from '../../theme';
import { LIMITS, PRIVACY } from './aboutContent';
import { CreditsCard } from './components/CreditsCard';
import { FactCard } from './components/FactCard';

export function AboutScreen(): JSX.Element {
  const { appVersion } = useCore().services;

  return (
    <ScrollScreen header={<HeaderBar title="About" />}>
      <ScreenTitle title="Flagside" subtitle={`Version ${appVersion}`}>
        <IconDisc
          icon={<PatrolFlagPair size={38} />}
          size={56}
          fill={brandColors.headerGradient[0]}
        />
      </ScreenTitle>
      <FactCard title="Know the limits" facts={LIMITS} />
      <FactCard title="Your privacy" facts={PRIVACY} />
      <CreditsCard />
    </ScrollScreen>
  );
}
