import { useState, type ReactElement } from 'react';

import { PhotoFrame } from './PhotoFrame';
import { PhotoTools } from './PhotoTools';
import { Panel } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { IconLine } from '../../components/IconLine';
import { Column } from '../../components/Layout';
import { useMarks } from '../../hooks/photos/useMarks';
import type { ShownPhoto } from '../../hooks/photos/usePhotos';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { photoPosition, photoTime } from '../../i18n/photoFacts';
import { canEnlarge, nextZoomStep, WHOLE_PHOTO } from '../../rules/photoView';
import type { MarkShape } from '../../types/mark';

/** Shows the photo with its time and position, and the tools that enlarge and mark it. */
export function LargePhoto({ photo }: { photo: ShownPhoto }): ReactElement {
  const localizer = useLocalizer();
  const { marks, add, undo } = useMarks(photo);
  const [view, setView] = useState(WHOLE_PHOTO);
  const [shape, setShape] = useState<MarkShape | null>(null);
  const position = photoPosition(photo, localizer);

  return (
    <Column gap="s">
      <Panel>
        <PhotoFrame
          photo={photo}
          marks={marks}
          view={view}
          shape={shape}
          onChangeView={setView}
          onMark={add}
        />
        <Column background="panelRaised" gap="xs" paddingX="l" paddingY="s">
          <IconLine icon="clock-outline" color="onPanel">
            {photoTime(photo, localizer)}
          </IconLine>
          {position !== null && (
            <IconLine icon="map-marker-outline" color="onPanelMuted">
              {position}
            </IconLine>
          )}
        </Column>
      </Panel>
      <PhotoTools
        shape={shape}
        canUndo={marks.length > 0}
        canEnlarge={canEnlarge(view)}
        onChangeShape={setShape}
        onUndo={undo}
        onZoom={() => setView(nextZoomStep)}
      />
      {shape && <Hint>{localizer.t(`marks.hints.${shape}`)}</Hint>}
    </Column>
  );
}
