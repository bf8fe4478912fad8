import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../../component/overlay/ErrorBoundary';
import { NoticeBar } from '../../component/overlay/NoticeBar';
import { ThemeProvider } from '../../component/theme/ThemeProvider';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { noticeDismissed } from '../../redux/uiSlice';
import { PromptDialog } from './PromptDialog';

/** Surrounds every screen with the theme, prompts, notices and error boundary. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const themePreference = useAppSelector(state => state.settings.theme);
  const activePrompt = useAppSelector(state => state.ui.prompts.at(0));
  const notice = useAppSelector(state => state.ui.notice);
  const dismissNotice = useCallback(
    () => dispatch(noticeDismissed()),
    [dispatch],
  );
  return (
    <ThemeProvider preference={themePreference}>
      <ErrorBoundary>
        <View
          collapsable={false}
          aria-hidden={activePrompt !== undefined}
          style={styles.content}
        >
          {children}
        </View>
        {activePrompt && (
          <PromptDialog key={activePrompt.id} {...activePrompt} />
        )}
        {notice && <NoticeBar notice={notice} onDismiss={dismissNotice} />}
      </ErrorBoundary>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
