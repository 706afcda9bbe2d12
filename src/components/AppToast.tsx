import type { JSX } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_MS = 6000;
/** Clears the tab bar and Beach Detail's footer. */
const BOTTOM_OFFSET = 84;

export interface ToastContent {
  title: string;
  text?: string;
  action?: { title: string; onPress(): void };
}

export function showToast(content: ToastContent): void {
  Toast.show({ type: 'message', props: content });
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.text].filter(Boolean).join('. '),
  );
}

function ToastMessage({ title, text, action }: ToastContent): JSX.Element {
  const { colors } = useTheme();
  return (
    <View style={[styles.toast, { backgroundColor: colors.textPrimary }]}>
      <View style={styles.body}>
        <Text variant="bodyStrong" color="surface">
          {title}
        </Text>
        {text !== undefined && (
          <Text variant="caption" color="surface">
            {text}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          label={action.title}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={[styles.action, { backgroundColor: colors.primaryTint }]}
        >
          <Text variant="bodyStrong" color="primary">
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) =>
    isVisible ? <ToastMessage {...(props as ToastContent)} /> : null,
};

export function AppToast(): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      visibilityTime={VISIBLE_MS}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 520,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.28)',
  },
  body: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
});
