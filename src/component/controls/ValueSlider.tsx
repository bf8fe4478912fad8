import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { findNearestIndex } from '../../utils/scene/controlValues';
import { formatNumber } from '../../utils/scene/text';
import { MIN_TOUCH_SIZE, useAppTheme } from '../theme/theme';
import { IconButton } from './IconButton';
import { SecondaryText } from './SecondaryText';

interface ValueSliderProps {
  label: string;
  /** The selectable values, ascending. `value` may lie between two of them. */
  values: readonly number[];
  value: number;
  formatValue?: (value: number) => string;
  onChange: (value: number, isSliding: boolean) => void;
  onSlideEnd: () => void;
}

const LABEL_WIDTH = 84;

/** A slider between the two buttons of a stepper. */
export function ValueSlider({
  label,
  values,
  value,
  formatValue = formatNumber,
  onChange,
  onSlideEnd,
}: ValueSliderProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  // Positions start at 1, because the slider treats a value of 0 as unset.
  const position = findNearestIndex(values, value) + 1;
  // The slider flickers if its `value` prop changes during a drag.
  const [heldPosition, setHeldPosition] = useState<number | null>(null);
  // Change events can arrive before React has applied `heldPosition`.
  const isSliding = useRef(false);
  const lowerValue = values.filter(candidate => candidate < value).at(-1);
  const higherValue = values.find(candidate => candidate > value);

  return (
    <View style={styles.row}>
      <View style={{ width: LABEL_WIDTH * fontScale }}>
        <SecondaryText>{label}</SecondaryText>
        <Text variant="titleMedium">{formatValue(value)}</Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          label={`Decrease ${label.toLowerCase()}`}
          icon="minus"
          isDisabled={lowerValue === undefined}
          onPress={() => onChange(lowerValue ?? value, false)}
        />
        <Slider
          accessibilityLabel={label}
          accessibilityValue={{ text: formatValue(value) }}
          aria-valuemin={1}
          aria-valuemax={values.length}
          aria-valuenow={position}
          aria-valuetext={formatValue(value)}
          minimumValue={1}
          maximumValue={values.length}
          step={1}
          tapToSeek
          value={heldPosition ?? position}
          onSlidingStart={() => {
            isSliding.current = true;
            setHeldPosition(position);
          }}
          onValueChange={next =>
            onChange(values[Math.round(next) - 1], isSliding.current)
          }
          onSlidingComplete={next => {
            // A tap on the track reports its value only here on iOS.
            onChange(values[Math.round(next) - 1], true);
            isSliding.current = false;
            setHeldPosition(null);
            onSlideEnd();
          }}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          label={`Increase ${label.toLowerCase()}`}
          icon="plus"
          isDisabled={higherValue === undefined}
          onPress={() => onChange(higherValue ?? value, false)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 2,
  },
  controls: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -8,
  },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
