import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Action } from '../../component/controls/ToolButton';
import { Toolbar } from '../../component/workspace/Toolbar';
import { displayChanged } from '../../redux/editor/editorSlice';
import {
  selectDisplay,
  selectIsAtChargeLimit,
} from '../../redux/editor/selectors';
import { addCharge } from '../../redux/flows/editing';
import { reportChargeLimit } from '../../redux/flows/messages';
import { clearScene } from '../../redux/flows/newScenes';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { panelClosed, panelOpened } from '../../redux/uiSlice';
import type { WorkspaceProps } from './workspaceProps';

type LayerKey =
  'showFieldLines' | 'showEquipotentials' | 'showHeatmap' | 'showLabels';

export function WorkspaceToolbar({
  layout,
  frameLoop,
  onShare,
}: WorkspaceProps & { onShare: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const display = useAppSelector(selectDisplay);
  const isAtLimit = useAppSelector(selectIsAtChargeLimit);

  function createToggle(key: LayerKey): Pick<Action, 'isChecked' | 'onPress'> {
    return {
      isChecked: display[key],
      onPress: () =>
        dispatch(displayChanged({ changes: { [key]: !display[key] } })),
    };
  }

  function openScreen(screen: 'Scenes' | 'Settings'): void {
    // An open popover would intercept Android's Back on the other screen.
    dispatch(panelClosed());
    navigation.navigate(screen);
  }

  return (
    <Toolbar
      layout={layout}
      addCharge={{
        drags: frameLoop.drags,
        isAtLimit,
        onAdd: sign => dispatch(addCharge(sign)),
        onLimitExceeded: () => dispatch(reportChargeLimit()),
      }}
      layerActions={[
        {
          label: 'Field lines',
          caption: 'Lines',
          icon: 'flare',
          ...createToggle('showFieldLines'),
        },
        {
          label: 'Equipotentials',
          caption: 'Potential',
          icon: 'bullseye',
          ...createToggle('showEquipotentials'),
        },
        {
          label: 'Heatmap',
          caption: 'Heat',
          icon: 'blur',
          ...createToggle('showHeatmap'),
        },
      ]}
      labelsAction={{
        label: 'Labels',
        icon: 'tag-outline',
        ...createToggle('showLabels'),
      }}
      emitterAction={{
        label: 'Emitter',
        icon: 'rhombus-outline',
        onPress: () => dispatch(panelOpened('emitter')),
      }}
      sceneActions={[
        {
          label: 'Presets',
          icon: 'shape-outline',
          onPress: () => dispatch(panelOpened('presets')),
        },
        {
          label: 'Scenes',
          icon: 'folder-outline',
          onPress: () => openScreen('Scenes'),
        },
        { label: 'Share', icon: 'share-variant-outline', onPress: onShare },
        {
          label: 'Clear',
          icon: 'eraser',
          onPress: () => dispatch(clearScene()),
        },
        {
          label: 'Settings',
          icon: 'cog-outline',
          onPress: () => openScreen('Settings'),
        },
      ]}
    />
  );
}
