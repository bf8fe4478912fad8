import {
  createEmptyContent,
  createScene,
} from '../../../src/utils/scene/defaults';
import { DEMONSTRATIONS } from '../../../src/utils/scene/demonstrations';
import { createIdentitySource } from '../../../src/utils/scene/identity';
import { applyPreset, PRESETS } from '../../../src/utils/scene/presets';
import { omitIdsAndDates, readReferenceScene } from '../../support/sceneFiles';

test.each(PRESETS)('the $name preset equals its reference scene', preset => {
  const expected = readReferenceScene(preset.name);
  const content = applyPreset(preset, createEmptyContent(expected.display));
  const scene = createScene(preset.name, content, createIdentitySource());
  expect(omitIdsAndDates(scene)).toEqual(omitIdsAndDates(expected));
});

test.each(DEMONSTRATIONS)(
  'the $name demonstration equals its reference scene',
  demonstration => {
    const expected = readReferenceScene(demonstration.name);
    expected.emitter.running = expected.emitter.mode === 'auto';
    const scene = createScene(
      demonstration.name,
      demonstration,
      createIdentitySource(),
    );
    expect(omitIdsAndDates(scene)).toEqual(omitIdsAndDates(expected));
  },
);
