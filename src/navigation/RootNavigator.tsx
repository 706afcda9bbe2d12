import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type JSX } from 'react';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { AboutScreen } from '../screens/About/AboutScreen';
import { ArticleScreen } from '../screens/Article/ArticleScreen';
import { BeachDetailScreen } from '../screens/BeachDetail/BeachDetailScreen';
import { EmergencyScreen } from '../screens/Emergency/EmergencyScreen';
import { useTheme } from '../theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): JSX.Element {
  const { isDark, colors } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.backgroundTop },
    };
  }, [isDark, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ title: 'Flagside' }}
        />
        <Stack.Screen
          name="BeachDetail"
          component={BeachDetailScreen}
          // On iOS 26, a drag to the right on a chart would otherwise go back.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
