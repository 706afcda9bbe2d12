import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { BeachSummary } from '../domain/beach';
import type { LocalDate } from '../domain/localTime';
import type { RootStackParamList } from '../navigation/routes';
import { useStores } from './useStores';

export type OpenBeach = (beach: BeachSummary, date?: LocalDate) => void;

/** Opens Beach Detail, whose header shows at once from `beach`. */
export function useOpenBeach(): OpenBeach {
  const navigation = useNavigation();
  const { details } = useStores();
  return useCallback(
    (beach, date) => {
      details.getStore(beach.id).setPreview(beach);
      const params: RootStackParamList['BeachDetail'] = {
        beachId: beach.id,
        date,
      };
      navigation.dispatch(StackActions.push('BeachDetail', params));
    },
    [details, navigation],
  );
}
