import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DISCLAIMER } from '@/domain/tax/notIncluded';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';
import { useIsLargeText } from '@/theme/typography';

import { IconButton } from './Button';
import { Caption, Text } from './Text';
import { YearSelector } from './YearSelector';

/** The padding of a screen's content. A virtualized list passes it as `contentContainerStyle`. */
export const CONTENT_PADDING = {
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.xl,
} satisfies ViewStyle;

interface PageProps {
  children: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when `children` is a virtualized list, which scrolls itself. */
  isScrollable?: boolean;
  /** Every screen that shows a tax figure sets this. */
  hasDisclaimer?: boolean;
}

interface ScreenProps extends PageProps {
  title: string;
  headerAction?: ReactNode;
  hasYearSelector?: boolean;
}

export function Disclaimer(): ReactElement {
  return (
    <Caption align="center" maxFontSizeMultiplier={1.5} style={useStyles().disclaimer}>
      {DISCLAIMER}
    </Caption>
  );
}

/** Safe areas, keyboard avoidance, scrolling and the footer. It does not need a navigator. */
export function Page(props: PageProps & { header?: ReactNode; isAboveTabBar?: boolean }): ReactElement {
  const { header, children, footer, isScrollable = true, hasDisclaimer, isAboveTabBar } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}>
      {/* Android draws edge to edge and no longer resizes the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, hasDisclaimer && styles.footerAboveDisclaimer]}>{footer}</View>
        ) : null}
        {hasDisclaimer && <Disclaimer />}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The root screen of a tab, with a large title. */
export function TabScreen({ title, headerAction, hasYearSelector, ...pageProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const header = (
    <View style={styles.tabHeader}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.6}>
        {title}
      </Text>
      <View style={styles.tabActions}>
        {hasYearSelector && <YearSelector />}
        {headerAction}
      </View>
    </View>
  );
  return <Page {...pageProps} header={header} isAboveTabBar />;
}

/** A pushed screen. `isModal` shows a close button in place of the back chevron. */
export function Screen({
  title,
  headerAction,
  hasYearSelector,
  isModal,
  ...pageProps
}: ScreenProps & { isModal?: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const header = (
    <View style={styles.header}>
      <View style={!isLargeText && styles.headerSide}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? 'Close' : 'Back'}
          onPress={() => navigation.goBack()}
        />
      </View>
      <Text
        role="heading"
        variant="heading"
        align={isLargeText ? undefined : 'center'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View
        style={[
          styles.headerAction,
          !isLargeText && [
            styles.headerSide,
            Boolean(headerAction || hasYearSelector) && styles.wideHeaderSide,
          ],
        ]}
      >
        {headerAction}
        {hasYearSelector && (
          <View style={styles.yearSelector}>
            <YearSelector />
          </View>
        )}
      </View>
    </View>
  );
  return <Page {...pageProps} header={header} />;
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  fill: { flex: 1 },
  content: { ...CONTENT_PADDING, flexGrow: 1, gap: SPACING.md },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    gap: SPACING.sm,
  },
  footerAboveDisclaimer: { paddingBottom: 0 },
  disclaimer: { paddingVertical: 6, paddingHorizontal: SPACING.lg, fontSize: 12 },
  tabHeader: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
  tabActions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  headerSide: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE },
  wideHeaderSide: { minWidth: 104 },
  headerAction: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginLeft: 'auto',
  },
  yearSelector: { marginRight: SPACING.md },
  title: { flexShrink: 1, minWidth: 0 },
}));
