import type { Position } from '@turmlog/contract';
import type { ReactElement, Ref } from 'react';

import type { Bounds, Viewport } from './map';

/** Something on the map, centred on its position. */
export interface MapPin extends Position {
  /** Must change whenever the look does, because a phone draws a pin only once. */
  key: string;
  label: string;
  /** A bundled image, or a view of a fixed size. */
  look: { image: number } | { view: ReactElement };
  onPress?: () => void;
}

export interface MapHandle {
  show: (bounds: Bounds) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialBounds: Bounds;
  /** Later pins lie on top of earlier ones. */
  pins: MapPin[];
  onViewportChange?: (viewport: Viewport) => void;
  /** A tap beside the pins. */
  onPress?: () => void;
}
