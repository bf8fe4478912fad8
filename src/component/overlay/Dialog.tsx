import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TextButton, type ButtonVariant } from '../controls/TextButton';
import { useAppTheme } from '../theme/theme';
import { InlineModal } from './InlineModal';
import { useAnnouncement } from './useAnnouncement';

export interface DialogButton {
  label: string;
  variant?: ButtonVariant;
  onPress: () => void;
}

interface DialogProps {
  title: string;
  message?: string;
  buttons: DialogButton[];
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  buttons,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const { colors, surfaceStyle } = useAppTheme();
  useAnnouncement(title);
  return (
    <InlineModal onBackPress={onCancel}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <SafeAreaView style={styles.area}>
          <View
            role="alertdialog"
            aria-label={title}
            aria-modal
            onAccessibilityEscape={onCancel}
            style={[surfaceStyle, styles.card]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="titleLarge">
                {title}
              </Text>
              {message ? (
                <Text
                  variant="bodyLarge"
                  style={{ color: colors.onSurfaceVariant }}
                >
                  {message}
                </Text>
              ) : null}
              {children}
              <View style={styles.buttons}>
                {buttons.map(button => (
                  <TextButton
                    key={button.label}
                    {...button}
                    style={styles.button}
                  />
                ))}
              </View>
            </ScrollView>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </InlineModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 12,
  },
  card: { width: '100%', maxWidth: 380, flexShrink: 1 },
  content: { padding: 18, gap: 10 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6 },
  button: { flexGrow: 1 },
});
