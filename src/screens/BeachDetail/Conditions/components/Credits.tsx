import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Credit } from '../../../../api/generated';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { TextLink } from '../../../../components/TextLink';
import { Touchable } from '../../../../components/Touchable';
import { useExternalActions } from '../../../../hooks/useExternalActions';
import { MIN_TOUCH_SIZE, spacing } from '../../../../theme';

const COLLAPSED_LINE_COUNT = 2;
const MAX_SHORT_CREDIT_LENGTH = 120;

function isLongCredit(text: string): boolean {
  return text.length > MAX_SHORT_CREDIT_LENGTH;
}

export function Credits({
  credits,
}: {
  credits: Credit[];
}): JSX.Element | null {
  const { openUrl } = useExternalActions();
  const [isExpanded, setIsExpanded] = useState(false);
  if (credits.length === 0) {
    return null;
  }

  return (
    <View style={styles.credits}>
      {credits.map(({ text, url }) => {
        const creditText = (
          <Text
            key={text}
            variant="label"
            color="textSecondary"
            numberOfLines={
              isLongCredit(text) && !isExpanded
                ? COLLAPSED_LINE_COUNT
                : undefined
            }
            style={styles.text}
          >
            {text}
          </Text>
        );
        return url === null ? (
          creditText
        ) : (
          <Touchable
            key={text}
            role="link"
            label={text}
            onPress={() => openUrl(url, "Couldn't open the link")}
            style={styles.link}
          >
            {creditText}
            <Icon name="open-in-new" size={16} color="textSecondary" />
          </Touchable>
        );
      })}
      {credits.some(({ text }) => isLongCredit(text)) && (
        <TextLink
          title={isExpanded ? 'Shorten credits' : 'Show full credits'}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
