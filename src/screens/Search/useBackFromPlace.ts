import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStores } from '../../hooks/useStores';

/** Makes Android's back button leave a chosen place before it leaves the tab. */
export function useBackFromPlace(): void {
  const { search } = useStores();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          const hasPlace = search.place !== null;
          search.choosePlace(null);
          return hasPlace;
        },
      );
      return () => subscription.remove();
    }, [search]),
  );
}
