import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SecondaryText } from '../controls/SecondaryText';

const MAX_CONTENT_WIDTH = 600;
const MARGIN = 16;

/** Returns the padding that centres a readable column clear of notches. */
export function usePagePadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return {
    paddingTop: MARGIN,
    paddingBottom: MARGIN + insets.bottom,
    paddingHorizontal: Math.max(
      MARGIN + Math.max(insets.left, insets.right),
      (width - MAX_CONTENT_WIDTH) / 2,
    ),
  };
}

export function Page({ children }: { children: ReactNode }): ReactElement {
  const padding = usePagePadding();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.page, padding]}>
      {children}
    </ScrollView>
  );
}

interface SectionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function Section({
  title,
  description,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="titleMedium">
          {title}
        </Text>
        {description ? <SecondaryText>{description}</SecondaryText> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: 26 }, section: { gap: 8 } });
