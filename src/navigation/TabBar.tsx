import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radius, spacing, useTheme } from '../theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Nearby: 'near-me',
  Map: 'map-outline',
  Search: 'magnify',
  Saved: 'star-outline',
  Safety: 'lifebuoy',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): JSX.Element {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs),
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const selectTab = (): void => {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                isSelected && { backgroundColor: colors.primaryTint },
              ]}
            >
              <Icon
                name={TAB_ICONS[route.name as keyof TabParamList]}
                color={color}
                size={23}
              />
            </View>
            {/* Five labels share one row, so they cannot grow with the font. */}
            <Text variant="labelStrong" color={color} allowFontScaling={false}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: radius.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
