import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../utils/physics/geometry';
import { STRENGTH_VALUES } from '../../utils/scene/controlValues';
import { MAX_LABEL_LENGTH } from '../../utils/scene/limits';
import {
  formatStrength,
  normalizeLabel,
  truncateText,
} from '../../utils/scene/text';
import type { Charge } from '../../utils/scene/types';
import { IconButton } from '../controls/IconButton';
import { SecondaryText } from '../controls/SecondaryText';
import { TextField } from '../controls/TextField';
import { ToolButton } from '../controls/ToolButton';
import { ValueSlider } from '../controls/ValueSlider';
import { Panel, PanelBlock, type PanelPlacement } from '../overlay/Panel';

interface InspectorPanelProps {
  placement: PanelPlacement;
  charge: Charge;
  areLabelsShown: boolean;
  onShowLabels: () => void;
  onStrengthChange: (q: number, isSliding: boolean) => void;
  onLabelChange: (text: string) => void;
  /** Called when a slider sweep or the typing of a label ends. */
  onInputEnd: () => void;
  onMove: (position: Point) => void;
  onDelete: () => void;
}

const MOVE_DISTANCE = 0.05;
const MOVES = [
  { label: 'Move left', icon: 'arrow-left', dx: -MOVE_DISTANCE, dy: 0 },
  { label: 'Move up', icon: 'arrow-up', dx: 0, dy: -MOVE_DISTANCE },
  { label: 'Move down', icon: 'arrow-down', dx: 0, dy: MOVE_DISTANCE },
  { label: 'Move right', icon: 'arrow-right', dx: MOVE_DISTANCE, dy: 0 },
] as const;

export function InspectorPanel({
  placement,
  charge,
  areLabelsShown,
  onShowLabels,
  onStrengthChange,
  onLabelChange,
  onInputEnd,
  onMove,
  onDelete,
}: InspectorPanelProps): ReactElement {
  // The stored label is trimmed. The field keeps spaces while they are typed.
  const [typedText, setTypedText] = useState('');
  const labelText =
    normalizeLabel(typedText) === charge.label
      ? typedText
      : (charge.label ?? '');

  return (
    <Panel
      title={charge.q > 0 ? 'Positive charge' : 'Negative charge'}
      placement={placement}
      actions={
        <>
          <ToolButton
            label="Flip sign"
            icon="plus-minus-variant"
            onPress={() => onStrengthChange(-charge.q, false)}
          />
          <ToolButton
            label="Delete"
            icon="trash-can-outline"
            onPress={onDelete}
          />
        </>
      }
    >
      <PanelBlock>
        <View style={styles.labelRow}>
          <View style={styles.field}>
            <TextField
              label="Label"
              value={labelText}
              maxCodePointCount={MAX_LABEL_LENGTH}
              autoCapitalize="none"
              onChangeText={text => {
                setTypedText(truncateText(text, MAX_LABEL_LENGTH));
                onLabelChange(text);
              }}
              onBlur={() => onInputEnd()}
            />
          </View>
          {charge.label !== null && !areLabelsShown && (
            <ToolButton
              label="Show labels"
              icon="eye-outline"
              onPress={onShowLabels}
            />
          )}
        </View>
      </PanelBlock>
      <PanelBlock>
        <ValueSlider
          label="Strength"
          values={STRENGTH_VALUES}
          value={charge.q}
          formatValue={formatStrength}
          onChange={onStrengthChange}
          onSlideEnd={onInputEnd}
        />
        <View style={styles.moves}>
          <SecondaryText style={styles.movesLabel}>Move</SecondaryText>
          <View style={styles.moveButtons}>
            {MOVES.map(({ label, icon, dx, dy }) => (
              <IconButton
                key={label}
                label={label}
                icon={icon}
                onPress={() => onMove({ x: charge.x + dx, y: charge.y + dy })}
              />
            ))}
          </View>
        </View>
      </PanelBlock>
    </Panel>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', gap: 8, marginBottom: 6 },
  field: { flex: 1 },
  moves: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  movesLabel: { minWidth: 84 },
  moveButtons: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
