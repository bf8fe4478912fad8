import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { SharedValue } from 'react-native-reanimated';
import type { WorkspaceLayout } from '../../utils/interaction/workspaceLayout';
import { TIME_SCALES } from '../../utils/scene/limits';
import { formatTimeScale } from '../../utils/scene/text';
import { ActionMenu } from '../controls/ActionMenu';
import { ToolButton, type Action } from '../controls/ToolButton';
import { useAppTheme } from '../theme/theme';
import { LaunchButton, type LaunchButtonProps } from './LaunchButton';
import { ParticleCounter } from './ParticleCounter';
import { getRegionStyle } from './regionStyle';

interface EmitterBarProps {
  layout: WorkspaceLayout;
  launch: LaunchButtonProps;
  particleCount: SharedValue<number>;
  /** True while particles are live or a stream is running. */
  isActive: boolean;
  hasKeptPaths: boolean;
  isPaused: boolean;
  onPausedChange: (isPaused: boolean) => void;
  onStep: () => void;
  onClear: () => void;
  onTimeScaleChange: (timeScale: number) => void;
}

/** Grows leftward, so that Fire and Pause never move under the finger. */
export function EmitterBar({
  layout,
  launch,
  particleCount,
  isActive,
  hasKeptPaths,
  isPaused,
  onPausedChange,
  onStep,
  onClear,
  onTimeScaleChange,
}: EmitterBarProps): ReactElement {
  const { surfaceStyle } = useAppTheme();
  const { timeScale } = launch.emitter;
  const playbackActions: Record<string, Action> = {
    clear: {
      label: 'Clear particles',
      caption: 'Clear',
      icon: 'broom',
      isDisabled: !isActive && !hasKeptPaths,
      onPress: onClear,
    },
    step: {
      label: 'Step',
      icon: 'skip-next',
      isDisabled: !isPaused,
      onPress: onStep,
    },
    pause: {
      label: isPaused ? 'Resume' : 'Pause',
      icon: isPaused ? 'play' : 'pause',
      isDisabled: !isActive && !isPaused,
      onPress: () => onPausedChange(!isPaused),
    },
  };
  const speedActions = TIME_SCALES.map(value => ({
    label: formatTimeScale(value),
    isChecked: value === timeScale,
    onPress: () => onTimeScaleChange(value),
  }));

  return (
    <View style={[getRegionStyle(layout.emitterBar), styles.area]}>
      <View
        role="toolbar"
        aria-label="Particle controls"
        style={[surfaceStyle, styles.bar]}
      >
        {Object.entries(playbackActions)
          .filter(
            ([, action]) =>
              layout.formFactor === 'tablet' || !action.isDisabled,
          )
          .map(([key, action]) => (
            <ToolButton key={key} {...action} />
          ))}
        <ParticleCounter count={particleCount} />
        <ActionMenu
          actions={speedActions}
          renderAnchor={openMenu => (
            <ToolButton
              label={`${formatTimeScale(timeScale)} Playback speed`}
              caption="Playback"
              onPress={openMenu}
              style={styles.speedButton}
            >
              <Text variant="titleSmall" allowFontScaling={false}>
                {formatTimeScale(timeScale)}
              </Text>
            </ToolButton>
          )}
        />
        <LaunchButton {...launch} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'flex-end', pointerEvents: 'box-none' },
  bar: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
  },
  speedButton: { width: 56, marginRight: 2 },
});
