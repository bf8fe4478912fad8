import type { ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../theme/theme';
import { SecondaryText } from './SecondaryText';
import { Touchable } from './Touchable';

interface ThumbnailRowProps {
  title: string;
  description: string;
  /** A base64 PNG, or null while there is none. */
  thumbnail: string | null;
  /** The start of the accessible name. Defaults to `title`. */
  label?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ThumbnailRow({
  title,
  description,
  thumbnail,
  label = title,
  onPress,
  style,
}: ThumbnailRowProps): ReactElement {
  const { palette } = useAppTheme();
  const frameColors = {
    backgroundColor: palette.background,
    borderColor: palette.outline,
  };
  return (
    <Touchable
      aria-label={`${label}, ${description}`}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      <View style={[styles.frame, frameColors]}>
        {thumbnail ? (
          <Image
            source={{ uri: `data:image/png;base64,${thumbnail}` }}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      <View style={styles.text}>
        <Text variant="titleMedium">{title}</Text>
        <SecondaryText>{description}</SecondaryText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingVertical: 4 },
  frame: {
    width: 64,
    height: 64,
    borderRadius: 10,
    borderWidth: 1,
    overflow: 'hidden',
  },
  text: { flex: 1 },
});
