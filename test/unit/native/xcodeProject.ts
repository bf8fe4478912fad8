import { XcodeProject } from '@bacons/xcode';
import { resolvePath } from './projectFiles';

/** `open` throws on a syntax error. */
export const xcodeProject = XcodeProject.open(
  resolvePath('ios/Fieldloom.xcodeproj/project.pbxproj'),
);

export const [appTarget] = xcodeProject.rootObject.props.targets;
