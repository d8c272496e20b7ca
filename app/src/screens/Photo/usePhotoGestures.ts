import { useRef, useState, type Dispatch, type SetStateAction } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';

import { isDoubleTap, type Tap } from '../../rules/doubleTap';
import { finishMark } from '../../rules/marks';
import {
  movedBy,
  nextZoomStep,
  spotAt,
  zoomedBy,
  type FramePoint,
  type PhotoLayout,
  type PhotoView,
} from '../../rules/photoView';
import type { Mark, MarkShape } from '../../types/mark';

/** A drag must start before the screen's scrolling, which takes 8 dp on Android and 10 pt on iOS. */
const MIN_DRAG_PT = 5;

export interface PhotoControls {
  view: PhotoView;
  /** One finger draws this shape. Without one, it moves an enlarged photo or scrolls the screen. */
  shape: MarkShape | null;
  onChangeView: Dispatch<SetStateAction<PhotoView>>;
  onMark: (mark: Mark) => void;
}

/** Returns the photo's gestures, and the mark that a finger is drawing. */
export function usePhotoGestures(
  { view, shape, onChangeView, onMark }: PhotoControls,
  layout: PhotoLayout,
): { gesture: ComposedGesture; draft: Mark | null } {
  // Several events can arrive between two renders, so they share the start through a ref.
  const start = useRef<FramePoint | null>(null);
  const [draft, setDraft] = useState<Mark | null>(null);

  function markBetween(from: FramePoint | null, to: FramePoint): Mark | null {
    if (shape === null || from === null) return null;

    return { shape, from: spotAt(from, view, layout), to: spotAt(to, view, layout) };
  }

  function stopDrawing(): void {
    start.current = null;
    setDraft(null);
  }

  const draw = usePanGesture({
    testID: 'draw',
    runOnJS: true,
    enabled: shape !== null,
    minDistance: MIN_DRAG_PT,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      start.current = { x, y };
    },
    onUpdate: (point) => setDraft(markBetween(start.current, point)),
    onDeactivate: (event) => {
      const mark = markBetween(start.current, event);
      if (mark && !event.canceled) onMark(finishMark(mark, view.zoom));
    },
    onFinalize: stopDrawing,
  });

  // Only Android cancels `draw` when a second finger lands, so these two end the drawing as well.
  const move = usePanGesture({
    runOnJS: true,
    minDistance: MIN_DRAG_PT,
    minPointers: shape === null && view.zoom > 1 ? 1 : 2,
    averageTouches: true,
    onActivate: stopDrawing,
    onUpdate: ({ changeX, changeY }) =>
      onChangeView((old) => movedBy(old, { x: changeX, y: changeY }, layout)),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onActivate: stopDrawing,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      onChangeView((old) => zoomedBy(old, scaleChange, { x: focalX, y: focalY }, layout)),
  });

  const lastTap = useRef<Tap | null>(null);
  function onTap({ x, y }: FramePoint): void {
    const point = { x, y, atMillis: Date.now() };
    if (lastTap.current && isDoubleTap(lastTap.current, point)) return;
    lastTap.current = point;

    const mark = markBetween(point, point);
    if (mark) onMark(finishMark(mark, view.zoom));
    else onChangeView(zoomedBy(view, nextZoomStep(view).zoom / view.zoom, point, layout));
  }
  const tap = useTapGesture({
    testID: 'tap',
    runOnJS: true,
    maxDistance: 2 * MIN_DRAG_PT,
    onActivate: onTap,
  });

  return { gesture: useCompetingGestures(useSimultaneousGestures(draw, move, pinch), tap), draft };
}
