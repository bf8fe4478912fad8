export type RootStackParamList = {
  Workspace: undefined;
  Scenes: undefined;
  Settings: undefined;
  About: undefined;
};

// Types `useNavigation` in the screens, which must not import this directory.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
