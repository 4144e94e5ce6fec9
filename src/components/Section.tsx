import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Caption, Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Shown at the end of the title's line. */
  detail?: string;
  isProminent?: boolean;
}

export function SectionHeader({ title, detail, isProminent }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={isProminent ? 'heading' : 'captionStrong'}
        color={isProminent ? 'text' : 'textSecondary'}
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? <Caption>{detail}</Caption> : null}
    </View>
  );
}

export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return <Caption style={styles.footnote}>{children}</Caption>;
}

export function Section({
  children,
  footnote,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode; footnote?: string }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
      {footnote ? <Footnote>{footnote}</Footnote> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexShrink: 1 },
  footnote: { paddingHorizontal: SPACING.xs },
});
