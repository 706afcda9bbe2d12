import { observer } from 'mobx-react-lite';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { showToast } from '../../../components/AppToast';
import { IconButton } from '../../../components/IconButton';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../theme';
import { floatingStyle } from './floatingStyle';

export const RecentreButton = observer(function RecentreButton({
  style,
}: {
  style: StyleProp<ViewStyle>;
}) {
  const { map, core } = useStores();
  const { location } = core;
  const backgroundColor = useTheme().colors.surface;
  const { openSettings } = useExternalActions();

  const recentre = async (): Promise<void> => {
    await map.recentre();
    if (location.status === 'denied') {
      showToast({
        title: 'Location is off',
        text: 'Turn it on to see where you are on the map.',
        action: { title: 'Settings', onPress: openSettings },
      });
    } else if (location.status === 'unavailable') {
      showToast({
        title: "Couldn't find your location",
        text: 'Check that location services are on, or move into the open.',
      });
    }
  };
  const missingFixIcon =
    location.status === 'denied' ? 'crosshairs-off' : 'crosshairs-question';

  return (
    <IconButton
      label="Recentre on my location"
      icon={location.fix ? 'crosshairs-gps' : missingFixIcon}
      color={location.fix ? 'primary' : 'textSecondary'}
      onPress={recentre}
      style={[styles.button, floatingStyle, { backgroundColor }, style]}
    />
  );
});

const styles = StyleSheet.create({ button: { width: 48, height: 48 } });
