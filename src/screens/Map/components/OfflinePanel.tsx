import { observer } from 'mobx-react-lite';
import { ScrollView } from 'react-native';
import { SavedBeachList } from '../../../components/SavedBeachList';
import { useOfflineText } from '../useOfflineText';
import { MapPanel, panelContentStyle } from './MapPanel';

export const OfflinePanel = observer(function OfflinePanel({
  onClose,
}: {
  onClose(): void;
}) {
  const subtitle = useOfflineText();
  return (
    <MapPanel title="You're offline" subtitle={subtitle} onClose={onClose}>
      <ScrollView contentContainerStyle={panelContentStyle}>
        <SavedBeachList />
      </ScrollView>
    </MapPanel>
  );
});
