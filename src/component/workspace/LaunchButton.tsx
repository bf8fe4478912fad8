import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import type { EmitterSettings } from '../../utils/physics/particles/emitter';
import { Touchable } from '../controls/Touchable';
import { MAX_BAR_FONT_SCALE, useAppTheme } from '../theme/theme';

export interface LaunchButtonProps {
  emitter: EmitterSettings;
  onFire: () => void;
  onRunningChange: (isRunning: boolean) => void;
}

/** Fire in pulse mode, and Start or Stop in automatic mode. */
export function LaunchButton({
  emitter,
  onFire,
  onRunningChange,
}: LaunchButtonProps): ReactElement {
  const { palette } = useAppTheme();
  const isPulse = emitter.mode === 'pulse';
  const streamLabel = emitter.running ? 'Stop' : 'Start';
  const label = isPulse ? 'Fire' : streamLabel;
  return (
    <Touchable
      aria-label={label}
      onPress={() => (isPulse ? onFire() : onRunningChange(!emitter.running))}
      style={[styles.button, { backgroundColor: palette.amber }]}
    >
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.label, { color: palette.onAmber }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 76, flexShrink: 1, borderRadius: 14 },
  label: { userSelect: 'none' },
});
