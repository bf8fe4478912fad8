import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Bounds } from '../../utils/physics/geometry';
import { Icon } from '../controls/Icon';
import { TextButton } from '../controls/TextButton';
import { useAppTheme } from '../theme/theme';
import { getRegionStyle } from './regionStyle';

interface EmptyHintProps {
  region: Bounds;
  onOpenPresets: () => void;
}

export function EmptyHint({
  region,
  onOpenPresets,
}: EmptyHintProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={[getRegionStyle(region), styles.area]}>
      <View style={styles.message}>
        <View style={styles.figure}>
          <Icon name="plus-circle" size={40} color={palette.positive} />
          <Icon
            name="arrow-right-thin"
            size={40}
            color={palette.secondaryText}
          />
          <Icon name="minus-circle" size={40} color={palette.negative} />
        </View>
        <Text
          variant="titleLarge"
          maxFontSizeMultiplier={1.5}
          style={styles.text}
        >
          Drag a + or − charge here, or pick a preset
        </Text>
      </View>
      <TextButton
        label="Choose a preset"
        variant="primary"
        icon="shape-outline"
        onPress={onOpenPresets}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 18,
    pointerEvents: 'box-none',
  },
  message: { alignItems: 'center', gap: 12, pointerEvents: 'none' },
  figure: { flexDirection: 'row', gap: 4 },
  text: { maxWidth: 240, textAlign: 'center', userSelect: 'none' },
});
