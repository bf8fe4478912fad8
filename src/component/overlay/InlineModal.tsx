import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

interface InlineModalProps {
  onBackPress: () => void;
  children: ReactNode;
}

/**
 * A layer that fades in over its parent and handles Android's Back button.
 * It is not a native modal, since iOS cannot present two of those together.
 */
export function InlineModal({
  onBackPress,
  children,
}: InlineModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      isVisible
      coverScreen={false}
      hasBackdrop={false}
      animationIn="fadeIn"
      // The library replaces a duration of 0 with its default.
      animationInTiming={isMotionReduced ? 1 : 120}
      onBackButtonPress={onBackPress}
      style={styles.layer}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { margin: 0 } });
