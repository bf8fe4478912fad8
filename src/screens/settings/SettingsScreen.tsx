import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  SegmentedControl,
  type ChoiceProps,
} from '../../component/controls/SegmentedControl';
import { TextButton } from '../../component/controls/TextButton';
import { ValueSlider } from '../../component/controls/ValueSlider';
import { Page, Section } from '../../component/page/Page';
import { editGroupEnded, lawChanged } from '../../redux/editor/editorSlice';
import { selectScene } from '../../redux/editor/selectors';
import { changeDisplaySetting } from '../../redux/flows/editing';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { themeChanged } from '../../redux/settingsSlice';
import { LEVEL_COUNT_VALUES } from '../../utils/scene/controlValues';

const DENSITY_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
] as const;

const SCALE_OPTIONS = [
  { value: 'linear', label: 'Linear' },
  { value: 'log', label: 'Log' },
] as const;

const LAW_OPTIONS = [
  { value: 'point', label: 'Point (1/r²)' },
  { value: 'rod', label: 'Rod (1/r)' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function ChoiceSection<Value>({
  description,
  ...choice
}: ChoiceProps<Value> & { description: string }): ReactElement {
  return (
    <Section title={choice.label} description={description}>
      <SegmentedControl {...choice} />
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { display, law } = useAppSelector(selectScene);
  const theme = useAppSelector(state => state.settings.theme);
  return (
    <Page>
      <ChoiceSection
        label="Line density"
        description="4, 8 or 12 field lines for each unit of charge."
        options={DENSITY_OPTIONS}
        value={display.lineDensity}
        onChange={lineDensity =>
          dispatch(changeDisplaySetting({ lineDensity }))
        }
      />
      <Section
        title="Equipotential levels"
        description="How many values of the potential get a line."
      >
        <ValueSlider
          label="Levels"
          values={LEVEL_COUNT_VALUES}
          value={display.equipotentialLevels}
          onChange={(equipotentialLevels, isSliding) =>
            dispatch(changeDisplaySetting({ equipotentialLevels }, isSliding))
          }
          onSlideEnd={() => dispatch(editGroupEnded())}
        />
      </Section>
      <ChoiceSection
        label="Heatmap scale"
        description="Log brings out the weak field far from the charges."
        options={SCALE_OPTIONS}
        value={display.heatScale}
        onChange={heatScale => dispatch(changeDisplaySetting({ heatScale }))}
      />
      <ChoiceSection
        label="Field law"
        description="For this scene only. Rod treats each charge as a long rod seen end on."
        options={LAW_OPTIONS}
        value={law}
        onChange={value => dispatch(lawChanged(value))}
      />
      <ChoiceSection
        label="Theme"
        description="Light suits projectors and printed handouts."
        options={THEME_OPTIONS}
        value={theme}
        onChange={value => dispatch(themeChanged(value))}
      />
      <TextButton
        label="About Fieldloom"
        icon="information-outline"
        onPress={() => navigation.navigate('About')}
      />
    </Page>
  );
}
