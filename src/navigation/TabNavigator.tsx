import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';
import { useFollowRefusalToast } from '../hooks/useFollowRefusalToast';
import { MapScreen } from '../screens/Map/MapScreen';
import { NearbyScreen } from '../screens/Nearby/NearbyScreen';
import { SafetyScreen } from '../screens/Safety/SafetyScreen';
import { SavedScreen } from '../screens/Saved/SavedScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useNotificationNavigation } from './useNotificationNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): JSX.Element {
  return <TabBar {...props} />;
}

export function TabNavigator(): JSX.Element {
  useNotificationNavigation();
  useFollowRefusalToast();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Nearby" component={NearbyScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Safety" component={SafetyScreen} />
    </Tab.Navigator>
  );
}
