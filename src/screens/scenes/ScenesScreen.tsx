import { useEffect, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { TextButton } from '../../component/controls/TextButton';
import { usePagePadding } from '../../component/page/Page';
import { StatusMessage } from '../../component/page/StatusMessage';
import { useAppTheme } from '../../component/theme/theme';
import { pickAndImportFile } from '../../redux/flows/importing';
import { loadLibrary } from '../../redux/flows/library';
import { saveCurrentScene } from '../../redux/flows/saving';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { SceneRow } from './SceneRow';

function EmptyLibrary(): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.library.status);
  if (status === 'loading') {
    return (
      <ActivityIndicator aria-label="Loading scenes" style={styles.fill} />
    );
  }
  if (status === 'failed') {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        message="Could not read your scenes"
        detail="Nothing has been deleted."
      >
        <TextButton label="Try again" onPress={() => dispatch(loadLibrary())} />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon="folder-outline"
      message="No saved scenes yet. Build a layout and tap Save."
    />
  );
}

export function ScenesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { palette } = useAppTheme();
  const padding = usePagePadding();
  const scenes = useAppSelector(state => state.library.scenes);
  useEffect(() => {
    dispatch(loadLibrary());
  }, [dispatch]);

  return (
    <View style={styles.screen}>
      <FlatList
        data={scenes}
        renderItem={({ item }) => <SceneRow {...item} />}
        ListEmptyComponent={EmptyLibrary}
        initialNumToRender={10}
        windowSize={3}
        contentContainerStyle={[styles.fill, padding]}
      />
      <View style={[styles.actions, padding, { borderColor: palette.outline }]}>
        <TextButton
          label="Import"
          icon="tray-arrow-down"
          onPress={() => dispatch(pickAndImportFile())}
          style={styles.fill}
        />
        <TextButton
          label="Save current"
          variant="primary"
          icon="content-save-outline"
          onPress={() => dispatch(saveCurrentScene())}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  fill: { flexGrow: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    borderTopWidth: 1,
  },
});
