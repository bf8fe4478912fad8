import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import { MAX_PARTICLE_COUNT } from '../../utils/physics/particles/particleSystem';
import { MAX_BAR_FONT_SCALE, SEMIBOLD_FONT, useAppTheme } from '../theme/theme';

// Unlike Text, a TextInput's content can change without a React render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

export function ParticleCounter({
  count,
}: {
  count: SharedValue<number>;
}): ReactElement {
  const { palette } = useAppTheme();
  const animatedProps = useAnimatedProps(() => {
    const text = `${count.get()}/${MAX_PARTICLE_COUNT}`;
    return { text, defaultValue: text };
  });
  return (
    <View style={styles.counter}>
      <AnimatedTextInput
        aria-label="Live particles"
        readOnly
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={[styles.count, { color: palette.text }]}
      />
      <Text
        aria-hidden
        variant="labelSmall"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={{ color: palette.secondaryText }}
      >
        Particles
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { alignItems: 'center', gap: 1, pointerEvents: 'none' },
  count: {
    width: 60,
    height: 26,
    padding: 0,
    textAlign: 'center',
    fontFamily: SEMIBOLD_FONT,
    fontSize: 15,
  },
});
