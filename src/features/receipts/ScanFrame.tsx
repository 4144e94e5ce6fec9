import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { RADII } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/theme';

const SWEEP_DURATION_MS = 1400;

const PAPER_PATH = `M58 38a6 6 0 0 1 6-6h92a6 6 0 0 1 6 6v170${'l-6.5 -6l-6.5 6'.repeat(8)}z`;
const CORNERS_PATH =
  'M28 44v-18a14 14 0 0 1 14-14h18M160 12h18a14 14 0 0 1 14 14v18M192 196v18a14 14 0 0 1-14 14h-18M60 228h-18a14 14 0 0 1-14-14v-18';
const ITEM_WIDTHS = [44, 32, 50, 38];

function ReceiptIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg viewBox="0 0 220 240" width="100%" height="100%">
      <Path d={CORNERS_PATH} fill="none" stroke={colors.toastAction} strokeWidth={3} strokeLinecap="round" />
      <Path d={PAPER_PATH} fill={colors.onSummary} />
      <Rect x={82} y={48} width={56} height={9} rx={4.5} fill={colors.chartBlue} />
      <Rect x={70} y={78} width={36} height={6} rx={3} fill={colors.chartCopper} />
      <G fill={colors.onSummarySecondary}>
        <Rect x={92} y={62} width={36} height={4} rx={2} />
        {ITEM_WIDTHS.map((width, index) => (
          <G key={width}>
            <Rect x={70} y={98 + index * 14} width={width} height={5} rx={2.5} />
            <Rect x={134} y={98 + index * 14} width={16} height={5} rx={2.5} />
          </G>
        ))}
        <Rect x={70} y={158} width={80} height={1} />
      </G>
      <Rect x={70} y={170} width={26} height={9} rx={4.5} fill={colors.summaryStart} />
      <Rect x={120} y={170} width={30} height={9} rx={4.5} fill={colors.chartGreen} />
    </Svg>
  );
}

function ScanLine(): ReactElement {
  const position = useSharedValue(8);
  const positionStyle = useAnimatedStyle(() => ({ top: `${position.get()}%` }));
  useEffect(() => {
    position.set(withRepeat(withTiming(92, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [position]);
  return <Animated.View style={[useStyles().scanLine, positionStyle]} />;
}

/** The photo that is being read, or a drawing of how to frame one. */
export function ScanFrame({
  imageUri,
  isScanning,
}: {
  imageUri?: string;
  isScanning?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame} aria-hidden>
      {imageUri ? (
        <Image source={imageUri} contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <View style={styles.illustration}>
          <ReceiptIllustration />
        </View>
      )}
      {isScanning && <ScanLine />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 180,
    overflow: 'hidden',
    borderRadius: RADII.summary,
    borderWidth: 1,
    borderColor: colors.summaryBorder,
    backgroundColor: colors.summaryEnd,
  },
  illustration: { position: 'absolute', top: '8%', bottom: '8%', left: 0, right: 0 },
  scanLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 3,
    backgroundColor: colors.chartBlue,
    boxShadow: `0 0 18px 4px ${colors.chartBlue}`,
  },
}));
