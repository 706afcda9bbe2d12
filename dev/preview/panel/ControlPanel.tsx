import { observer } from 'mobx-react-lite';
import { LOCATION_MODES } from '../../fakes/FakeLocationService';
import { getOffsetToSydneyHourMs } from '../../sydneyTime';
import {
  POSITION_NAMES,
  PROVIDER_MODES,
  type PreviewControls,
} from '../PreviewControls';
import { AlertControls } from './AlertControls';
import { ChoiceGroup } from './ChoiceGroup';

const CLOCK_OFFSETS = {
  'Real time': () => 0,
  '10 am today': () => getOffsetToSydneyHourMs(10),
  '7 pm today': () => getOffsetToSydneyHourMs(19),
  '10 pm today': () => getOffsetToSydneyHourMs(22),
};

const CLOCK_CHOICES = Object.keys(
  CLOCK_OFFSETS,
) as (keyof typeof CLOCK_OFFSETS)[];

export const ControlPanel = observer(function ControlPanel({
  controls,
}: {
  controls: PreviewControls;
}) {
  const { openedUrls, sharedTexts, settingsOpenCount } =
    controls.device.externalApps;
  return (
    <>
      <h2>Control panel</h2>
      <ChoiceGroup
        title="Position"
        choices={POSITION_NAMES}
        selectedChoice={controls.positionName}
        onSelect={controls.setPosition}
      />
      <ChoiceGroup
        title="Location permission"
        choices={LOCATION_MODES}
        selectedChoice={controls.locationMode}
        onSelect={controls.setLocationMode}
      />
      <ChoiceGroup
        title="Network"
        choices={['online', 'offline']}
        selectedChoice={controls.isOnline ? 'online' : 'offline'}
        onSelect={(choice) => controls.setOnline(choice === 'online')}
      />
      <ChoiceGroup
        title="Clock of app and server (Sydney time)"
        choices={CLOCK_CHOICES}
        onSelect={(choice) => controls.setClockOffset(CLOCK_OFFSETS[choice]())}
      />
      <ChoiceGroup
        title="Forecast provider"
        choices={PROVIDER_MODES}
        selectedChoice={controls.providerMode}
        onSelect={controls.setProviderMode}
      />
      <AlertControls controls={controls} />
      <fieldset>
        <legend>Handed to other apps</legend>
        <output>Last link: {openedUrls.at(-1) ?? 'none'}</output>
        <output>Last share: {sharedTexts.at(-1) ?? 'none'}</output>
        <output>Visits to Settings: {settingsOpenCount}</output>
      </fieldset>
    </>
  );
});
