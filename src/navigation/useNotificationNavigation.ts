import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useStores } from '../hooks/useStores';
import type { RootStackParamList } from './routes';

/** Opens the Hazards tab of a tapped notification's beach. */
export function useNotificationNavigation(): void {
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { core, details } = useStores();

  useEffect(
    () =>
      core.services.push.onNotificationOpened(({ beachId }) => {
        const params = { beachId, tab: 'hazards' } as const;
        const topParams = navigation.getState().routes.at(-1)?.params ?? {};
        if ('beachId' in topParams && topParams.beachId === beachId) {
          navigation.navigate('BeachDetail', params);
          // The screen stays mounted and focused, so it would not reload.
          void details.getStore(beachId).load();
        } else {
          navigation.push('BeachDetail', params);
        }
      }),
    [navigation, core, details],
  );
}
