import type { JSX } from 'react';
import { HeaderBar } from '../../components/HeaderBar';
import { IconDisc } from '../../components/IconDisc';
import { LinkCard } from '../../components/LinkCard';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useOpenArticle } from '../../hooks/useOpenArticle';
import { CallButton } from './components/CallButton';
import { LocationCard } from './components/LocationCard';
import { RescueSteps } from './components/RescueSteps';
import { useFreshFix } from './useFreshFix';

export function EmergencyScreen(): JSX.Element {
  const openArticle = useOpenArticle();
  useFreshFix();

  return (
    <ScrollScreen header={<HeaderBar title="Emergency" />}>
      <CallButton />
      <LocationCard />
      <Notice
        icon="signal-off"
        title="No phone coverage?"
        text="Try 000 anyway. It can use any network. If the call fails, send someone for help or use a distress beacon. 112 needs coverage too. You cannot text 000."
      />
      <LinkCard
        icon={<IconDisc icon="heart-pulse" color="danger" fill="dangerFill" />}
        title="How to give CPR"
        text="If someone does not respond and is not breathing normally"
        onPress={() => openArticle('cpr')}
      />
      <RescueSteps />
    </ScrollScreen>
  );
}
