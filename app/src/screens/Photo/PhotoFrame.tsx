import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ImageStyle } from 'react-native';

import { MarkingLayer } from './MarkingLayer';
import type { PhotoControls } from './usePhotoGestures';
import type { ShownPhoto } from '../../hooks/photos/usePhotos';
import {
  pointsPerUnit,
  sizeInUnits,
  type PhotoLayout,
  type PhotoView,
} from '../../rules/photoView';
import type { Size } from '../../types/map';
import type { Mark } from '../../types/mark';

interface Props extends PhotoControls {
  photo: ShownPhoto;
  marks: Mark[];
}

export function PhotoFrame({ photo, marks, ...controls }: Props): ReactElement {
  const [frame, setFrame] = useState<Size | null>(null);
  const [photoSize, setPhotoSize] = useState<Size | null>(null);
  const layout = frame && photoSize && { frame, photo: photoSize };

  function measure({ width, height }: Size): void {
    // A screen that is hidden behind another can report no size.
    if (width > 0) setFrame({ width, height });
  }

  return (
    <View
      testID="photoFrame"
      style={{ aspectRatio: 6 / 5, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}
    >
      <Image
        source={{ uri: photo.uri }}
        alt={photo.caption}
        cachePolicy="memory"
        contentFit="contain"
        // A photo that is decoded at the frame's size would blur when it is enlarged.
        allowDownscaling={false}
        style={[StyleSheet.absoluteFill, layout && enlarged(controls.view, layout)]}
        onLoad={({ source }) => setPhotoSize(sizeInUnits(source))}
      />
      {layout && <MarkingLayer marks={marks} layout={layout} {...controls} />}
    </View>
  );
}

function enlarged(view: PhotoView, layout: PhotoLayout): ImageStyle {
  const scale = pointsPerUnit(view, layout);
  const { centre, zoom } = view;

  return {
    transform: [
      { translateX: -centre.x * scale },
      { translateY: -centre.y * scale },
      { scale: zoom },
    ],
  };
}
