import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Bounds } from '../../utils/physics/geometry';
import { ToolButton } from '../controls/ToolButton';
import { MAX_BAR_FONT_SCALE, useAppTheme } from '../theme/theme';
import { getRegionStyle } from './regionStyle';

interface TitleStripProps {
  region: Bounds;
  sceneName: string;
  isUnsaved: boolean;
  canUndo: boolean;
  canRedo: boolean;
  onUndo: () => void;
  onRedo: () => void;
}

export function TitleStrip({
  region,
  sceneName,
  isUnsaved,
  canUndo,
  canRedo,
  onUndo,
  onRedo,
}: TitleStripProps): ReactElement {
  const { palette, surfaceStyle } = useAppTheme();
  return (
    <View style={[surfaceStyle, getRegionStyle(region), styles.strip]}>
      <View style={styles.title}>
        <Text
          role="heading"
          variant="titleMedium"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {sceneName}
        </Text>
        {isUnsaved && (
          <Text
            variant="labelSmall"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={{ color: palette.secondaryText }}
          >
            ● Unsaved
          </Text>
        )}
      </View>
      <ToolButton
        label="Undo"
        icon="undo"
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      <ToolButton
        label="Redo"
        icon="redo"
        isDisabled={!canRedo}
        onPress={onRedo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 2,
  },
  title: { flex: 1 },
});
