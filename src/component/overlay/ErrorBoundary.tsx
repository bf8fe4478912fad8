import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TextButton } from '../controls/TextButton';
import { StatusMessage } from '../page/StatusMessage';
import { useAppTheme } from '../theme/theme';

interface ErrorBoundaryState {
  cause: string | null;
}

function ErrorScreen({
  cause,
  onRetry,
}: {
  cause: string;
  onRetry: () => void;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <StatusMessage
        icon="alert-circle-outline"
        message="Something went wrong while drawing this screen."
        detail={`${cause}\nYour saved scenes are safe.`}
      >
        <TextButton label="Try again" variant="primary" onPress={onRetry} />
      </StatusMessage>
    </ScrollView>
  );
}

export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { cause: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { cause: error instanceof Error ? error.message : String(error) };
  }

  render(): ReactNode {
    const { cause } = this.state;
    if (cause === null) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        cause={cause}
        onRetry={() => this.setState({ cause: null })}
      />
    );
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
