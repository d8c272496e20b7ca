import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type ViewProps,
} from 'react-native';

import { useAcceptTap } from './TapFilter';
import { type ColorName, useColors } from '../theme/colors';
import { radius, size } from '../theme/metrics';

const PRESSED_OPACITY = 0.65;

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  background?: ColorName;
  border?: ColorName;
  corners?: keyof typeof radius;
  style?: ViewProps['style'];
  /** Quick taps in a row all count, as long as they hit a target with the same `aria-label`. */
  repeatable?: boolean;
  onPress: () => void;
}

/**
 * `Touchable` is the base of everything tappable. It is large enough for a glove, dims while pressed, and
 * counts a double tap as one tap.
 */
export function Touchable({
  background,
  border,
  corners,
  style,
  repeatable,
  onPress,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  const acceptTap = useAcceptTap();

  function press({ nativeEvent, timeStamp }: GestureResponderEvent): void {
    // The touch's timestamp is accurate even while the app is busy. A press from a keyboard or a
    // screen reader has no touch, so it uses the event's timestamp.
    const atMillis = nativeEvent.timestamp || timeStamp;
    const repeatKey = repeatable ? props['aria-label'] : undefined;

    if (acceptTap({ x: nativeEvent.pageX, y: nativeEvent.pageY, atMillis, repeatKey })) onPress();
  }

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: border === 'divider' ? 1 : 1.5 },
        corners && { borderRadius: radius[corners] },
        style,
        pressed && { opacity: PRESSED_OPACITY },
      ]}
      onPress={press}
      {...props}
    />
  );
}
