import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EmitterSettings } from '../../utils/physics/particles/emitter';
import {
  convertAngleToDegrees,
  convertDegreesToAngle,
} from '../../utils/scene/angles';
import {
  DEGREE_VALUES,
  RATE_VALUES,
  SPEED_VALUES,
  SPREAD_VALUES,
} from '../../utils/scene/controlValues';
import { formatNumber } from '../../utils/scene/text';
import { SecondaryText } from '../controls/SecondaryText';
import { SegmentedControl } from '../controls/SegmentedControl';
import { ValueSlider } from '../controls/ValueSlider';
import { PanelBlock } from '../overlay/Panel';

export interface EmitterControlsProps {
  emitter: EmitterSettings;
  onChange: (changes: Partial<EmitterSettings>, isSliding?: boolean) => void;
  onSlideEnd: () => void;
}

const SIGN_OPTIONS = [
  { value: 1, label: '+ Positive' },
  { value: -1, label: '− Negative' },
] as const;

const MODE_OPTIONS = [
  { value: 'pulse', label: 'Pulse' },
  { value: 'auto', label: 'Automatic' },
] as const;

export function LaunchControls({
  emitter,
  onChange,
  onSlideEnd,
}: EmitterControlsProps): ReactElement {
  return (
    <>
      <PanelBlock>
        <View style={styles.choices}>
          <SegmentedControl
            label="Test charge"
            options={SIGN_OPTIONS}
            value={emitter.testSign}
            onChange={testSign => onChange({ testSign })}
            style={styles.choice}
          />
          <SegmentedControl
            label="Mode"
            options={MODE_OPTIONS}
            value={emitter.mode}
            onChange={mode => onChange({ mode })}
            style={styles.choice}
          />
        </View>
        {emitter.mode === 'auto' && (
          <ValueSlider
            label="Rate"
            values={RATE_VALUES}
            value={emitter.rate}
            formatValue={rate => `${formatNumber(rate)} per s`}
            onChange={(rate, isSliding) => onChange({ rate }, isSliding)}
            onSlideEnd={onSlideEnd}
          />
        )}
        <ValueSlider
          label="Beam width"
          values={SPREAD_VALUES}
          value={emitter.spread}
          onChange={(spread, isSliding) => onChange({ spread }, isSliding)}
          onSlideEnd={onSlideEnd}
        />
      </PanelBlock>
      <PanelBlock>
        <ValueSlider
          label="Launch speed"
          values={SPEED_VALUES}
          value={emitter.speed}
          onChange={(speed, isSliding) => onChange({ speed }, isSliding)}
          onSlideEnd={onSlideEnd}
        />
        <ValueSlider
          label="Direction"
          values={DEGREE_VALUES}
          value={convertAngleToDegrees(emitter.angle)}
          formatValue={degrees => `${formatNumber(degrees)}°`}
          onChange={(degrees, isSliding) =>
            onChange({ angle: convertDegreesToAngle(degrees) }, isSliding)
          }
          onSlideEnd={onSlideEnd}
        />
        {/* Always present, so that the sheet keeps its height during a sweep. */}
        <SecondaryText style={styles.note}>
          {emitter.speed === 0
            ? 'At speed 0 particles start from rest, so the arrow is dimmed and only the field moves them.'
            : 'On the canvas, turn the arrow to aim. Pull it well outward or inward to change the launch speed.'}
        </SecondaryText>
      </PanelBlock>
    </>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginVertical: 6,
  },
  choice: { flexGrow: 1 },
  note: { marginTop: 4 },
});
