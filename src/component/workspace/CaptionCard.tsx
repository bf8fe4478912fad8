import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { WorkspaceLayout } from '../../utils/interaction/workspaceLayout';
import { IconButton } from '../controls/IconButton';
import { useAnnouncement } from '../overlay/useAnnouncement';
import { useAppTheme } from '../theme/theme';

interface CaptionCardProps {
  layout: WorkspaceLayout;
  text: string;
  onDismiss: () => void;
}

const LANDSCAPE_WIDTH = 200;

/** Shows a demonstration's line on what to watch, under the title strip. */
export function CaptionCard({
  layout,
  text,
  onDismiss,
}: CaptionCardProps): ReactElement {
  const { surfaceStyle } = useAppTheme();
  const { minX, maxX, maxY } = layout.titleStrip;
  const width =
    layout.formFactor === 'phoneLandscape' ? LANDSCAPE_WIDTH : maxX - minX;
  useAnnouncement(text);
  return (
    <View
      style={[surfaceStyle, styles.card, { left: minX, top: maxY + 8, width }]}
    >
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {text}
      </Text>
      <IconButton label="Dismiss" icon="close" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
  },
  text: { flex: 1, paddingVertical: 8, paddingLeft: 14 },
});
