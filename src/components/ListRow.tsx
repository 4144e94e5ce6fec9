import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useIsLargeText, type TextVariant } from '@/theme/typography';

import { RowFrame } from './Card';
import { Icon, IconTile, type IconStyle } from './Icon';
import { Caption, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A title this short is narrower than the default basis, so its value needs no line of its own. */
const MAX_SHORT_TITLE_LENGTH = 6;

export interface RowContentProps extends Partial<IconStyle> {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string;
  /** Truncates the title and the subtitle, except at large text sizes. For users' own text in long lists. */
  isSingleLine?: boolean;
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  /** Shown under `value`. */
  valueCaption?: ReactNode;
  trailing?: ReactNode;
}

/** The layout of a row, without its divider or press handling. */
export function RowContent(props: RowContentProps): ReactElement {
  const {
    icon,
    tone,
    title,
    titleVariant = 'bodyStrong',
    titleColor,
    subtitle,
    value,
    valueColor,
    valueCaption,
  } = props;
  const isLargeText = useIsLargeText();
  const lineCount = props.isSingleLine && !isLargeText ? 1 : undefined;
  const isShortTitle = !subtitle && title.length <= MAX_SHORT_TITLE_LENGTH;
  return (
    <View style={styles.content}>
      {props.leading}
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={[styles.body, isLargeText && styles.stackedBody]}>
        <View style={!isLargeText && [styles.titles, isShortTitle && styles.shortTitles]}>
          <Text variant={titleVariant} color={titleColor} numberOfLines={lineCount}>
            {title}
          </Text>
          {subtitle ? <Caption numberOfLines={lineCount}>{subtitle}</Caption> : null}
        </View>
        {value || valueCaption ? (
          <View style={isLargeText ? styles.stackedValues : styles.values}>
            {value ? (
              <Text
                variant="bodyStrong"
                color={valueColor}
                align={isLargeText ? undefined : 'right'}
                isTabular
              >
                {value}
              </Text>
            ) : null}
            {typeof valueCaption === 'string' ? <Caption isTabular>{valueCaption}</Caption> : valueCaption}
          </View>
        ) : null}
      </View>
      {props.trailing}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  hasChevron?: boolean;
  /** A role other than button, with its state. */
  accessibility?: Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'accessibilityHint'>;
}

export function ListRow({
  onPress,
  hasChevron,
  accessibility,
  trailing,
  ...contentProps
}: ListRowProps): ReactElement {
  const row = (
    <RowFrame style={styles.frame} accessible={!onPress && !trailing}>
      <RowContent
        {...contentProps}
        trailing={
          <>
            {trailing}
            {hasChevron && <Icon name="chevron-forward" size={18} />}
          </>
        }
      />
    </RowFrame>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...accessibility}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

/** A label with its value, for detail screens. Renders nothing without a value. */
export function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string | null | undefined;
}): ReactElement | null {
  const isLargeText = useIsLargeText();
  if (!value) return null;
  return (
    <RowFrame accessible style={[styles.frame, !isLargeText && styles.detail]}>
      <Text color="textSecondary">{label}</Text>
      <Text
        variant="bodyMedium"
        align={isLargeText ? undefined : 'right'}
        style={!isLargeText && styles.titles}
        selectable
      >
        {value}
      </Text>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 52, paddingVertical: 11, justifyContent: 'center' },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // A value that would squeeze the title below its basis wraps to its own line.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: 2,
  },
  stackedBody: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch', rowGap: SPACING.xs },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 92, minWidth: 0, gap: 1 },
  shortTitles: { flexBasis: 'auto' },
  values: { alignItems: 'flex-end', marginLeft: 'auto', gap: 1, maxWidth: '100%' },
  stackedValues: { alignItems: 'flex-start' },
  detail: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
