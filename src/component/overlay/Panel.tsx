import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { WorkspaceLayout } from '../../utils/interaction/workspaceLayout';
import type { Point } from '../../utils/physics/geometry';
import { IconButton } from '../controls/IconButton';
import { MAX_BAR_FONT_SCALE } from '../theme/theme';
import { Popover } from './Popover';
import { Sheet } from './Sheet';

/** How a panel relates to the workspace around it. */
export interface PanelPlacement {
  layout: WorkspaceLayout;
  subject: Point | null;
  onClose: () => void;
  onCoveredHeightChange: (height: number) => void;
}

interface PanelProps {
  title: string;
  placement: PanelPlacement;
  /** Shown beside the title. */
  actions?: ReactNode;
  /** Shown between the title and the scrolling content. */
  tabs?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on phones and a popover on tablets. */
export function Panel({
  title,
  placement,
  actions,
  tabs,
  children,
}: PanelProps): ReactElement {
  const Container = placement.layout.formFactor === 'tablet' ? Popover : Sheet;
  return (
    <Container title={title} {...placement}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="titleLarge"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
        <IconButton label="Close" icon="close" onPress={placement.onClose} />
      </View>
      {tabs}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Container>
  );
}

/** A block of panel content. Blocks form columns where the panel is wide. */
export function PanelBlock({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View style={styles.block}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingTop: 8,
    paddingLeft: 16,
    paddingRight: 8,
  },
  title: { flex: 1 },
  scroller: { flexGrow: 0 },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 28,
    paddingHorizontal: 16,
    paddingTop: 6,
    paddingBottom: 12,
  },
  block: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
