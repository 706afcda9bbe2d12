import { useState, type JSX } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { useCore } from '../../../hooks/useStores';
import { radius, spacing, useTheme } from '../../../theme';

interface Props {
  /** The photo's path on the API. */
  path: string;
  title: string;
}

export function ReportPhoto({ path, title }: Props): JSX.Element {
  const { colors } = useTheme();
  const { apiUrl } = useCore().services;
  const [failedPath, setFailedPath] = useState<string | null>(null);

  if (failedPath === path) {
    return (
      <Text variant="caption" color="textSecondary">
        The photo couldn't be loaded.
      </Text>
    );
  }
  return (
    <Image
      accessible
      aria-label={`Photo from the patrol: ${title}`}
      source={{ uri: apiUrl + path }}
      onError={() => setFailedPath(path)}
      style={[styles.photo, { backgroundColor: colors.neutralFill }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    marginVertical: spacing.xs,
    borderRadius: radius.control,
  },
});
