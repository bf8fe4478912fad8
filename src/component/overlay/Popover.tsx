import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WorkspaceLayout } from '../../utils/interaction/workspaceLayout';
import type { Point } from '../../utils/physics/geometry';
import { useAppTheme } from '../theme/theme';
import { InlineModal } from './InlineModal';

interface PopoverProps {
  title: string;
  layout: WorkspaceLayout;
  /** The screen position of the edited object, which must stay uncovered. */
  subject: Point | null;
  onClose: () => void;
  children: ReactNode;
}

const MAX_WIDTH = 380;
const MIN_WIDTH = 290;
const MARGIN = 8;
const SUBJECT_CLEARANCE = 36;

/** A card in a top corner of the canvas, on the side away from `subject`. */
export function Popover({
  title,
  layout,
  subject,
  onClose,
  children,
}: PopoverProps): ReactElement {
  const { surfaceStyle } = useAppTheme();
  const { minX, maxX, minY, maxY } = layout.freeArea;
  const subjectX = subject?.x ?? minX;
  const roomOnRight = maxX - MARGIN - subjectX - SUBJECT_CLEARANCE;
  const roomOnLeft = subjectX - SUBJECT_CLEARANCE - minX - MARGIN;
  const isOnRight = roomOnRight >= Math.min(roomOnLeft, MAX_WIDTH);
  const room = isOnRight ? roomOnRight : roomOnLeft;
  const width = Math.max(MIN_WIDTH, Math.min(room, MAX_WIDTH));

  // On a narrow tablet the card goes above or below the subject instead.
  let top = minY + MARGIN;
  let bottom = maxY - MARGIN;
  if (subject && room < MIN_WIDTH) {
    if (subject.y > (minY + maxY) / 2) {
      bottom = subject.y - SUBJECT_CLEARANCE;
    } else {
      top = subject.y + SUBJECT_CLEARANCE;
    }
  }
  const frame = {
    top,
    left: isOnRight ? maxX - MARGIN - width : minX + MARGIN,
    width,
    maxHeight: bottom - top,
  };
  return (
    <InlineModal onBackPress={onClose}>
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[surfaceStyle, styles.card, frame]}
      >
        {children}
      </View>
    </InlineModal>
  );
}

const styles = StyleSheet.create({ card: { position: 'absolute' } });
