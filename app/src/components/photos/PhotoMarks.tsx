import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { markPath, strokeScale } from '../../rules/marks';
import { WHOLE_PHOTO, type PhotoView } from '../../rules/photoView';
import { MARK_STROKES } from '../../theme/marks';
import type { Size } from '../../types/map';
import type { Mark } from '../../types/mark';

interface Props {
  marks: Mark[];
  /** An area of this size, in the photo's units, covers the parent. */
  area: Size;
  view?: PhotoView;
}

/** Draws marks over the photo in the same parent. Their lines do not grow with the zoom. */
export function PhotoMarks({
  marks,
  area: { width, height },
  view = WHOLE_PHOTO,
}: Props): ReactElement {
  const { centre, zoom } = view;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${centre.x - width / 2} ${centre.y - height / 2} ${width} ${height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {MARK_STROKES.map((stroke) =>
          marks.map((mark, index) => (
            <Path
              key={`${stroke.color}-${index}`}
              d={markPath(mark)}
              fill="none"
              stroke={stroke.color}
              strokeWidth={stroke.width * Math.min(strokeScale(mark), 1 / zoom)}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )),
        )}
      </Svg>
    </View>
  );
}
