import type { Position } from '@turmlog/contract';
import type { ReactElement, Ref } from 'react';

import type { Bounds, Viewport } from './map';

/** A pin is a view on the map that is centred on its position. */
export interface MapPin extends Position {
  /** The key must change whenever the pin's look does, because a phone draws a pin only once. */
  key: string;
  label: string;
  /** A higher layer lies on top. A pin keeps its layer, because iOS can lose one that changes it. */
  layer: number;
  /**
   * The view's root needs a fixed size and `collapsable={false}`, since iOS measures the first
   * native view.
   */
  view: ReactElement;
  onPress?: () => void;
}

export interface MapHandle {
  show: (bounds: Bounds) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialBounds: Bounds;
  pins: MapPin[];
  onViewportChange?: (viewport: Viewport) => void;
  /** `onPress` is called for a tap on the map that hits no pin. */
  onPress?: () => void;
}
