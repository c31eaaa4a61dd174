import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { gradients, streakColors, useColors } from '@/theme';

const CANVAS = { viewBox: '0 0 280 260', width: '100%', height: '100%' };
const MIN_RING_SCALE = 0.86;
const PULSE_DURATIONS_MS = { waiting: 900, connected: 550 };

/** A card behind a phone, on rings that pulse faster while it is read. It shrinks to fit its parent. */
export function NfcIllustration({ isConnected }: { readonly isConnected: boolean }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const ringScale = useSharedValue(1);
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: ringScale.get() }] }));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const duration = PULSE_DURATIONS_MS[isConnected ? 'connected' : 'waiting'];
    ringScale.set(1);
    ringScale.set(withRepeat(withTiming(MIN_RING_SCALE, { duration }), -1, true));
    return () => cancelAnimation(ringScale);
  }, [isConnected, isMotionReduced, ringScale]);

  return (
    <View aria-hidden className="absolute h-full max-h-72 w-full">
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
        <Svg {...CANVAS}>
          <Circle cx={140} cy={130} r={128} fill={colors.accentSurface} opacity={0.55} />
          <Circle cx={140} cy={130} r={100} fill={colors.accentSurface} />
          <Circle cx={140} cy={130} r={70} fill={colors.accentBorder} opacity={0.5} />
        </Svg>
      </Animated.View>
      <View className="absolute inset-0">
        <Svg {...CANVAS}>
          <G transform="rotate(8 180 100)">
            <Rect
              transform="translate(96 46)"
              width={168}
              height={106}
              rx={10}
              fill={colors.surfaceRaised}
              stroke={colors.accentBorder}
            />
            <G strokeWidth={5} stroke={colors.textTertiary}>
              <Path d="M150 66h82M150 80h58M150 94h44" strokeLinecap="round" opacity={0.3} />
              <Path d="M108 116h144M108 126h144M108 136h144" strokeDasharray="4 2" opacity={0.6} />
            </G>
          </G>
          <Rect
            transform="translate(58 38)"
            width={102}
            height={194}
            rx={22}
            fill={gradients.touchstone[1]}
            stroke={colors.textTertiary}
            strokeOpacity={0.6}
          />
          <Rect
            transform="translate(69 49)"
            width={24}
            height={40}
            rx={12}
            fill={gradients.touchstone[0]}
          />
          <Path
            d="M96 130a14 14 0 0 1 0 12M103 126a24 24 0 0 1 0 20M110 122a34 34 0 0 1 0 28M117 118a44 44 0 0 1 0 36"
            fill="none"
            stroke={streakColors[2]}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}
