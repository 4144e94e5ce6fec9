import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

/** Each row draws a divider above itself. The group clips the first one, whichever row that is. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.group, style]}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

/** A card of rows. */
export function ListCard({ style, ...props }: ViewProps): ReactElement {
  return <RowGroup {...props} style={[useStyles().card, style]} />;
}

/** A padded card for any other content. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** One row's part of a `ListCard`, for virtualized lists. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.group, styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}
    >
      <View style={isFirst && styles.rows}>{children}</View>
    </View>
  );
}

/** The divider and the side padding that every row of a card shares. */
export function RowFrame({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().rowFrame, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  group: { overflow: 'hidden' },
  rows: { marginTop: -1 },
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  rowFrame: { marginHorizontal: SPACING.lg, borderTopWidth: 1, borderTopColor: colors.border },
}));
