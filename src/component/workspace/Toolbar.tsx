import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { WorkspaceLayout } from '../../utils/interaction/workspaceLayout';
import { ActionMenu } from '../controls/ActionMenu';
import { ToolButton, type Action } from '../controls/ToolButton';
import { useAppTheme } from '../theme/theme';
import { AddChargeButton, type AddChargeProps } from './AddChargeButton';
import { getRegionStyle } from './regionStyle';

interface ToolbarProps {
  layout: WorkspaceLayout;
  addCharge: AddChargeProps;
  layerActions: Action[];
  labelsAction: Action;
  emitterAction: Action;
  sceneActions: Action[];
}

function renderButton(action: Action): ReactElement {
  return <ToolButton key={action.label} {...action} style={styles.cell} />;
}

/** A row with an overflow menu on phones, and a full rail on tablets. */
export function Toolbar({
  layout,
  addCharge,
  layerActions,
  labelsAction,
  emitterAction,
  sceneActions,
}: ToolbarProps): ReactElement {
  const { surfaceStyle } = useAppTheme();
  const { formFactor, toolbar } = layout;
  return (
    <View
      role="toolbar"
      aria-label="Tools"
      style={[surfaceStyle, getRegionStyle(toolbar), styles[formFactor]]}
    >
      <AddChargeButton sign={1} {...addCharge} />
      <AddChargeButton sign={-1} {...addCharge} />
      {formFactor === 'tablet' ? (
        <>
          <Divider bold style={styles.divider} />
          {[...layerActions, labelsAction].map(renderButton)}
          <Divider bold style={styles.divider} />
          {[emitterAction, ...sceneActions].map(renderButton)}
        </>
      ) : (
        <>
          {[...layerActions, emitterAction].map(renderButton)}
          <View style={styles.menuCell}>
            <ActionMenu
              actions={[labelsAction, ...sceneActions]}
              renderAnchor={openMenu => (
                <ToolButton
                  label="More"
                  icon="dots-horizontal"
                  onPress={openMenu}
                />
              )}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  phonePortrait: { flexDirection: 'row', padding: 3 },
  phoneLandscape: { paddingHorizontal: 3 },
  tablet: { paddingVertical: 6, paddingHorizontal: 4 },
  cell: { flex: 1 },
  menuCell: { flex: 1, justifyContent: 'center' },
  divider: { marginVertical: 4, marginHorizontal: 10 },
});
