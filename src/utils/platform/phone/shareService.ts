import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { OutgoingFile, ShareService } from '../services';
import { writeCacheFile } from './fileSystem';

// This activity requests the photo library permission. The library passes the
// string to UIKit unchanged, so its `saveToCameraRoll` alias has no effect.
const SAVE_IMAGE_ACTIVITY_TYPE = 'com.apple.UIKit.activity.SaveToCameraRoll';

async function shareFile(file: OutgoingFile): Promise<void> {
  // The file is left for the system to evict: the receiving app can read it
  // after `Share.open` has resolved.
  const url = await writeCacheFile(file);
  await Share.open({
    url,
    type: file.mimeType,
    failOnCancel: false,
    ...(Platform.OS === 'ios' && {
      excludedActivityTypes: [SAVE_IMAGE_ACTIVITY_TYPE],
    }),
  });
}

export const shareService: ShareService = { shareFile };
