import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionMenu } from '../../component/controls/ActionMenu';
import { IconButton } from '../../component/controls/IconButton';
import { ThumbnailRow } from '../../component/controls/ThumbnailRow';
import {
  deleteScene,
  duplicateScene,
  loadThumbnail,
  openScene,
  renameScene,
} from '../../redux/flows/library';
import { shareSceneFile } from '../../redux/flows/sharing';
import { useAppDispatch } from '../../redux/hooks';
import type { SceneSummary } from '../../utils/storage/sceneRepository';

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** Only mounted rows read storage, and the list mounts rows near the screen. */
function useThumbnail({ id, updatedAt }: SceneSummary): string | null {
  const dispatch = useAppDispatch();
  const [thumbnail, setThumbnail] = useState<string | null>(null);
  useEffect(() => {
    dispatch(loadThumbnail(id)).then(setThumbnail);
  }, [dispatch, id, updatedAt]);
  return thumbnail;
}

function SceneRowView(summary: SceneSummary): ReactElement {
  const { id, name, updatedAt } = summary;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const thumbnail = useThumbnail(summary);

  async function openInWorkspace(): Promise<void> {
    // A double tap must not pop the stack twice.
    if ((await dispatch(openScene(id))) && navigation.isFocused()) {
      navigation.dispatch(StackActions.popToTop());
    }
  }

  return (
    <View style={styles.row}>
      <ThumbnailRow
        label={`Open ${name}`}
        title={name}
        description={DATE_FORMAT.format(new Date(updatedAt))}
        thumbnail={thumbnail}
        onPress={openInWorkspace}
        style={styles.summary}
      />
      <ActionMenu
        actions={[
          {
            label: 'Rename',
            icon: 'pencil-outline',
            onPress: () => dispatch(renameScene(summary)),
          },
          {
            label: 'Duplicate',
            icon: 'content-copy',
            onPress: () => dispatch(duplicateScene(id)),
          },
          {
            label: 'Share scene file',
            icon: 'share-variant-outline',
            onPress: () => dispatch(shareSceneFile(id)),
          },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            onPress: () => dispatch(deleteScene(summary)),
          },
        ]}
        renderAnchor={openMenu => (
          <IconButton
            label={`Actions for ${name}`}
            icon="dots-vertical"
            onPress={openMenu}
          />
        )}
      />
    </View>
  );
}

export const SceneRow = memo(SceneRowView);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  summary: { flex: 1 },
});
