import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  DEMONSTRATIONS,
  type Demonstration,
} from '../../utils/scene/demonstrations';
import { Tabs } from '../controls/Tabs';
import { ToolButton } from '../controls/ToolButton';
import { Panel, type PanelPlacement } from '../overlay/Panel';
import {
  LaunchButton,
  type LaunchButtonProps,
} from '../workspace/LaunchButton';
import { LaunchControls } from './LaunchControls';
import { MotionControls, type MotionControlsProps } from './MotionControls';
import { TemplateList } from './TemplateList';

interface EmitterPanelProps {
  placement: PanelPlacement;
  launch: LaunchButtonProps;
  controls: MotionControlsProps;
  onClear: () => void;
  onStartDemonstration: (demonstration: Demonstration) => void;
}

const TABS = [
  { value: 'launch', label: 'Launch' },
  { value: 'motion', label: 'Motion' },
  { value: 'demonstrations', label: 'Demonstrations' },
] as const;

type TabName = (typeof TABS)[number]['value'];

export function EmitterPanel({
  placement,
  launch,
  controls,
  onClear,
  onStartDemonstration,
}: EmitterPanelProps): ReactElement {
  const [tab, setTab] = useState<TabName>('launch');
  return (
    <Panel
      title="Emitter"
      placement={placement}
      actions={
        <>
          <ToolButton
            label="Clear particles"
            icon="broom"
            onPress={onClear}
            style={styles.clearButton}
          />
          <LaunchButton {...launch} />
        </>
      }
      tabs={
        <Tabs label="Sections" options={TABS} value={tab} onChange={setTab} />
      }
    >
      {tab === 'launch' && <LaunchControls {...controls} />}
      {tab === 'motion' && <MotionControls {...controls} />}
      {tab === 'demonstrations' && (
        <TemplateList
          templates={DEMONSTRATIONS}
          onSelect={onStartDemonstration}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ clearButton: { paddingHorizontal: 6 } });
