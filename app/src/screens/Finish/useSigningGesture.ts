import { useRef, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';

import { isDrawn } from '../../rules/signatures';
import { pointInBox, type PadTouch } from '../../rules/strokes';
import type { Signature, Stroke } from '../../types/signature';

/** A stroke must start before the screen's scrolling, which takes 8 dp on Android and 10 pt on iOS. */
const MIN_STROKE_PT = 3;

interface Options {
  signature: Signature;
  /** A finger on a locked pad scrolls the screen. */
  isLocked: boolean;
  padWidth: number;
  onStroke: (stroke: Stroke) => void;
}

/** Returns the pad's gesture, and the stroke that a finger is drawing. */
export function useSigningGesture({ signature, isLocked, padWidth, onStroke }: Options): {
  gesture: ComposedGesture;
  draft: Stroke;
} {
  // Several events can arrive between two renders, so they share the points through a ref.
  const points = useRef<Stroke>([]);
  const [draft, setDraft] = useState<Stroke>([]);

  function extend(touch: PadTouch): void {
    points.current = [...points.current, pointInBox(touch, padWidth)];
    setDraft(points.current);
  }

  const draw = usePanGesture({
    testID: `sign-${signature.role}`,
    runOnJS: true,
    enabled: !isLocked,
    minDistance: MIN_STROKE_PT,
    maxPointers: 1,
    onBegin: (touch) => {
      points.current = [pointInBox(touch, padWidth)];
    },
    onActivate: extend,
    onUpdate: extend,
    // A stroke that a call or the ball of a hand interrupts counts as far as it was drawn.
    onDeactivate: () => onStroke(points.current),
    onFinalize: () => setDraft([]),
  });
  const dot = useTapGesture({
    testID: `dot-${signature.role}`,
    runOnJS: true,
    enabled: !isLocked,
    onActivate: (touch) => {
      // A tap on an empty pad is no signature, and is often only meant to close the keyboard.
      if (isDrawn(signature)) onStroke([pointInBox(touch, padWidth)]);
    },
  });

  return { gesture: useCompetingGestures(draw, dot), draft };
}
