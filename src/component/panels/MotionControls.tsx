import type { ReactElement } from 'react';
import { DAMPING_VALUES } from '../../utils/scene/controlValues';
import { SwitchRow } from '../controls/SwitchRow';
import { ValueSlider } from '../controls/ValueSlider';
import { PanelBlock } from '../overlay/Panel';
import type { EmitterControlsProps } from './LaunchControls';

export interface ParticleDisplay {
  keepPaths: boolean;
  showVectors: boolean;
}

export interface MotionControlsProps extends EmitterControlsProps {
  display: ParticleDisplay;
  onDisplayChange: (changes: Partial<ParticleDisplay>) => void;
}

export function MotionControls({
  emitter,
  display,
  onChange,
  onSlideEnd,
  onDisplayChange,
}: MotionControlsProps): ReactElement {
  return (
    <>
      <PanelBlock>
        <SwitchRow
          label="Damping"
          description="Friction drains a particle’s energy."
          value={emitter.damped}
          onChange={damped => onChange({ damped })}
        />
        {emitter.damped && (
          <ValueSlider
            label="Coefficient"
            values={DAMPING_VALUES}
            value={emitter.damping}
            onChange={(damping, isSliding) => onChange({ damping }, isSliding)}
            onSlideEnd={onSlideEnd}
          />
        )}
        <SwitchRow
          label="Limit acceleration"
          description="Gentler near charges, but not true to nature."
          value={emitter.limited}
          onChange={limited => onChange({ limited })}
        />
      </PanelBlock>
      <PanelBlock>
        <SwitchRow
          label="Force and energy"
          description="Arrows and energy bars for one particle."
          value={display.showVectors}
          onChange={showVectors => onDisplayChange({ showVectors })}
        />
        <SwitchRow
          label="Keep paths"
          description="Leaves the paths of the last 20 pulses."
          value={display.keepPaths}
          onChange={keepPaths => onDisplayChange({ keepPaths })}
        />
      </PanelBlock>
    </>
  );
}
