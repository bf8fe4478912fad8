import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../theme/theme';
import { useKeyboardHeight } from './useKeyboardHeight';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Reports the height that the sheet and the keyboard cover together. */
  onCoveredHeightChange: (height: number) => void;
  children: ReactNode;
}

const MAX_HEIGHT_RATIO = 0.66;

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  onCoveredHeightChange,
  children,
}: SheetProps): ReactElement {
  const { surfaceStyle } = useAppTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const keyboardHeight = useKeyboardHeight();
  const sheet = useRef<ComponentRef<typeof RBSheet>>(null);
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => sheet.current?.open(), []);
  useEffect(() => {
    onCoveredHeightChange(contentHeight + keyboardHeight);
    return () => onCoveredHeightChange(0);
  }, [contentHeight, keyboardHeight, onCoveredHeightChange]);

  const contentInsets = {
    maxHeight: MAX_HEIGHT_RATIO * window.height,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom,
  };
  return (
    <RBSheet
      ref={sheet}
      // The modal slides instead, because the content determines the height.
      openDuration={0}
      closeDuration={0}
      closeOnPressBack
      onClose={onClose}
      customStyles={{
        wrapper: styles.backdrop,
        container: [surfaceStyle, styles.sheet],
      }}
      customAvoidingViewProps={{ behavior: 'padding' }}
      customModalProps={{
        'aria-label': title,
        animationType: isMotionReduced ? 'none' : 'slide',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        supportedOrientations: [
          'portrait',
          'portrait-upside-down',
          'landscape',
        ],
      }}
    >
      <View
        onAccessibilityEscape={onClose}
        onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
        style={[styles.content, contentInsets]}
      >
        {children}
      </View>
    </RBSheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'transparent' },
  sheet: {
    height: 'auto',
    flexShrink: 1,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  content: { flexShrink: 1 },
});
