import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { Panel } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { Column } from '../../components/Layout';
import type { ShownPhoto } from '../../hooks/photos/usePhotos';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { photoPosition, photoTime } from '../../i18n/photoFacts';

export function LargePhoto({ photo }: { photo: ShownPhoto }): ReactElement {
  const localizer = useLocalizer();
  const position = photoPosition(photo, localizer);

  return (
    <Panel>
      <Image
        source={{ uri: photo.uri }}
        alt={photo.caption}
        cachePolicy="memory"
        contentFit="contain"
        style={{ width: '100%', aspectRatio: 8 / 7 }}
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
  );
}
