import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back action calls `onBack` and stays on the tab. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [isEnabled, onBack]),
  );
}
