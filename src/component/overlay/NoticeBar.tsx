import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_RADIUS, useAppTheme } from '../theme/theme';
import { useAnnouncement } from './useAnnouncement';

interface NoticeBarProps {
  notice: { message: string; detail?: string };
  onDismiss: () => void;
}

const SHORT_TIMEOUT_MS = 4000;
const LONG_TIMEOUT_MS = 8000;
/** Clears the toolbar and the emitter bar. */
const BOTTOM_OFFSET = 136;

/** A transient message. Touches pass through it to the canvas. */
export function NoticeBar({ notice, onDismiss }: NoticeBarProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const textColor = { color: colors.inverseOnSurface };
  useAnnouncement(`${notice.message} ${notice.detail ?? ''}`);
  useEffect(() => {
    const timeout = setTimeout(
      onDismiss,
      notice.detail ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [notice, onDismiss]);

  return (
    <View style={[styles.area, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View
        role="alert"
        style={[styles.bar, { backgroundColor: colors.inverseSurface }]}
      >
        <Text variant="titleSmall" style={textColor}>
          {notice.message}
        </Text>
        {notice.detail ? (
          <Text variant="bodyMedium" style={textColor}>
            {notice.detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: 16,
    right: 16,
    zIndex: 3,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bar: {
    maxWidth: '100%',
    paddingVertical: 12,
    paddingHorizontal: 16,
    borderRadius: CONTROL_RADIUS,
  },
});
