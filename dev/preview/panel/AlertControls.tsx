import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import type { PushPermission } from '../../../src/services/PushService';
import { liftClosure, publishClosure } from '../../devPublisher';
import type { PreviewControls } from '../PreviewControls';
import { ChoiceGroup } from './ChoiceGroup';

const PERMISSIONS: PushPermission[] = ['granted', 'denied'];

const BEACHES = [
  { id: 'bondi-beach', name: 'Bondi Beach' },
  { id: 'bronte-beach', name: 'Bronte Beach' },
];

interface Props {
  controls: PreviewControls;
}

function ClosureButton({
  controls: { apiUrl, device },
  beach,
}: Props & { beach: (typeof BEACHES)[number] }): JSX.Element {
  const [reportId, setReportId] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const toggleClosure = async (): Promise<void> => {
    setHasFailed(false);
    if (reportId === null) {
      setReportId(
        await publishClosure(apiUrl, beach.id, device.clock.getNowMs()),
      );
    } else {
      await liftClosure(apiUrl, reportId);
      setReportId(null);
    }
  };

  return (
    <>
      <button onClick={() => toggleClosure().catch(() => setHasFailed(true))}>
        {reportId === null ? 'Close' : 'Reopen'} {beach.name}
      </button>
      {hasFailed && <output>The publishing request failed.</output>}
    </>
  );
}

export const AlertControls = observer(function AlertControls({
  controls,
}: Props) {
  const { push, lifecycle } = controls.device;
  return (
    <>
      <ChoiceGroup
        title="Notification permission"
        choices={PERMISSIONS}
        selectedChoice={push.permission}
        onSelect={(permission) => {
          push.setPermission(permission);
          lifecycle.leaveAndReturn();
        }}
      />
      <fieldset>
        <legend>Publish a closure (follow the beach for an alert)</legend>
        {BEACHES.map((beach) => (
          <ClosureButton key={beach.id} controls={controls} beach={beach} />
        ))}
      </fieldset>
    </>
  );
});
