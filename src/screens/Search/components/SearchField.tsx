import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useStores } from '../../../hooks/useStores';
import { MAX_QUERY_LENGTH } from '../../../stores/SearchStore';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../../theme';

export const SearchField = observer(function SearchField() {
  const { search } = useStores();
  const { colors, cardShadow } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const value = search.place?.name ?? search.text;
  const fieldStyle = {
    backgroundColor: colors.surface,
    borderColor: isFocused ? colors.primary : colors.border,
  };

  return (
    <View style={[styles.field, cardShadow, fieldStyle]}>
      {search.place ? (
        <IconButton
          icon="arrow-left"
          label="Back to search"
          onPress={() => search.choosePlace(null)}
        />
      ) : (
        <View style={styles.icon}>
          <Icon name="magnify" size={24} color="textSecondary" />
        </View>
      )}
      <TextInput
        aria-label="Search for a beach or place"
        placeholder="Beach, town or region"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.chart}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={(text) => search.setText(text)}
        onSubmitEditing={() => search.submitText()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.textPrimary }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label="Clear search"
          onPress={() => search.clear()}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radius.card,
  },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontSize: 17,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
