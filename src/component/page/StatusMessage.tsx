import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon, type IconName } from '../controls/Icon';
import { SecondaryText } from '../controls/SecondaryText';
import { useAppTheme } from '../theme/theme';

interface StatusMessageProps {
  icon: IconName;
  message: string;
  detail?: string;
  children?: ReactNode;
}

/** Fills a screen that is empty or has failed. */
export function StatusMessage({
  icon,
  message,
  detail,
  children,
}: StatusMessageProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={styles.area}>
      <Icon name={icon} size={44} color={palette.secondaryText} />
      <Text variant="titleMedium" style={styles.text}>
        {message}
      </Text>
      {detail ? (
        <SecondaryText style={styles.text}>{detail}</SecondaryText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
  },
  text: { maxWidth: 420, textAlign: 'center' },
});
