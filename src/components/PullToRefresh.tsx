import { useState, type JSX } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../theme';

interface Props extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  refresh(): Promise<unknown>;
}

/**
 * A scroll view's `refreshControl`, which spins only for the user's own pull.
 * On Android the scroll view passes its content and style through `props`.
 */
export function PullToRefresh({ refresh, ...props }: Props): JSX.Element {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
    />
  );
}
