import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardHeader } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { spacing, useTheme } from '../../../theme';
import { CREDITS, type Credit } from '../aboutContent';

function CreditRow({ subject, text, links }: Credit): JSX.Element {
  const { openUrl } = useExternalActions();
  const borderTopColor = useTheme().colors.border;
  return (
    <View style={[styles.row, { borderTopColor }]}>
      <Text variant="bodyStrong">{subject}</Text>
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
      <View style={styles.links}>
        {links.map(({ title, url }) => (
          <TextLink
            key={url}
            title={title}
            icon="open-in-new"
            onPress={() => openUrl(url, "Couldn't open the link")}
          />
        ))}
      </View>
    </View>
  );
}

export function CreditsCard(): JSX.Element {
  return (
    <Card>
      <CardHeader title="Credits and licences" />
      {CREDITS.map((credit) => (
        <CreditRow key={credit.subject} {...credit} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingTop: spacing.md, gap: 2 },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
});
