import type { ReactElement } from 'react';
import { Panel, type PanelPlacement } from '../../component/overlay/Panel';
import { EmitterPanel } from '../../component/panels/EmitterPanel';
import { InspectorPanel } from '../../component/panels/InspectorPanel';
import { TemplateList } from '../../component/panels/TemplateList';
import {
  chargeMoved,
  chargeRemoved,
  displayChanged,
  editGroupEnded,
  emitterChanged,
  labelTyped,
  strengthChanged,
} from '../../redux/editor/editorSlice';
import {
  selectDisplay,
  selectSelectedCharge,
} from '../../redux/editor/selectors';
import { loadPreset, startDemonstration } from '../../redux/flows/newScenes';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { playbackChanged } from '../../redux/playbackSlice';
import { panelClosed } from '../../redux/uiSlice';
import { PRESETS } from '../../utils/scene/presets';
import { useLaunch } from './useLaunch';
import { usePanelSubject } from './usePanelSubject';
import type { WorkspaceProps } from './workspaceProps';

interface WorkspacePanelProps extends WorkspaceProps {
  onCoveredHeightChange: (height: number) => void;
}

/** Shows the inspector, the emitter panel or the presets, whichever is open. */
export function WorkspacePanel({
  layout,
  frameLoop,
  onCoveredHeightChange,
}: WorkspacePanelProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const panel = useAppSelector(state => state.ui.panel);
  const charge = useAppSelector(selectSelectedCharge);
  const playback = useAppSelector(state => state.playback);
  const { showLabels } = useAppSelector(selectDisplay);
  const launch = useLaunch(frameLoop);
  const placement: PanelPlacement = {
    layout,
    subject: usePanelSubject(frameLoop),
    onClose: () => dispatch(panelClosed()),
    onCoveredHeightChange,
  };

  if (charge) {
    const { id } = charge;
    return (
      <InspectorPanel
        placement={placement}
        charge={charge}
        areLabelsShown={showLabels}
        onShowLabels={() =>
          dispatch(displayChanged({ changes: { showLabels: true } }))
        }
        onStrengthChange={(q, isSliding) =>
          dispatch(strengthChanged({ id, q, isSliding }))
        }
        onLabelChange={text => dispatch(labelTyped({ id, text }))}
        onInputEnd={() => dispatch(editGroupEnded())}
        onMove={position => dispatch(chargeMoved({ id, position }))}
        onDelete={() => dispatch(chargeRemoved(id))}
      />
    );
  }
  if (panel === 'emitter') {
    return (
      <EmitterPanel
        placement={placement}
        launch={launch}
        controls={{
          emitter: launch.emitter,
          display: playback,
          onChange: (changes, isSliding) =>
            dispatch(emitterChanged({ changes, isSliding })),
          onSlideEnd: () => dispatch(editGroupEnded()),
          onDisplayChange: changes => dispatch(playbackChanged(changes)),
        }}
        onClear={() => frameLoop.clearParticles()}
        onStartDemonstration={demonstration =>
          dispatch(startDemonstration(demonstration, launch.onFire))
        }
      />
    );
  }
  if (panel === 'presets') {
    return (
      <Panel title="Presets" placement={placement}>
        <TemplateList
          templates={PRESETS}
          onSelect={preset => dispatch(loadPreset(preset))}
        />
      </Panel>
    );
  }
  return null;
}
