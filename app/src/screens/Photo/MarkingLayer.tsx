import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { usePhotoGestures, type PhotoControls } from './usePhotoGestures';
import { PhotoMarks } from '../../components/photos/PhotoMarks';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { marksText } from '../../i18n/photoFacts';
import { visibleSize, type PhotoLayout } from '../../rules/photoView';
import type { Mark } from '../../types/mark';

interface Props extends PhotoControls {
  marks: Mark[];
  layout: PhotoLayout;
}

/** The layer is never transformed, so touches arrive in the frame's points and marks stay sharp. */
export function MarkingLayer({ marks, layout, ...controls }: Props): ReactElement {
  const localizer = useLocalizer();
  const { gesture, draft } = usePhotoGestures(controls, layout);
  const { view } = controls;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={marksText(marks, localizer)}
        collapsable={false}
        style={layout.frame}
      >
        <PhotoMarks
          marks={draft ? [...marks, draft] : marks}
          area={visibleSize(view, layout)}
          view={view}
        />
      </View>
    </GestureDetector>
  );
}
