import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { StrayFile } from '../../hooks/backup/useStrayFiles';
import { useSharing } from '../../hooks/common/useSharing';
import { radius } from '../../theme/metrics';

const THUMBNAIL = { width: 88, height: 88, borderRadius: radius.tile };

interface Props {
  file: StrayFile;
  title: string;
  onDiscard: () => void;
}

export function StrayFileItem({ file: { uri, kind }, title, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const { share } = useSharing();

  return (
    <Row gap="l" paddingX="l" paddingY="m">
      {kind === 'jpeg' ? (
        <Image source={{ uri }} recyclingKey={uri} cachePolicy="memory" style={THUMBNAIL} />
      ) : (
        <Column background="primarySoft" align="center" justify="center" style={THUMBNAIL}>
          <Icon name="file-document-outline" color="primary" size="header" />
        </Column>
      )}
      <Column grow>
        <Text variant="label">{title}</Text>
        <Row wrap gap="xl">
          <TextButton label={t('strayFiles.share')} onPress={() => share(uri, kind)} />
          <TextButton label={t('common.discard')} color="stop" onPress={onDiscard} />
        </Row>
      </Column>
    </Row>
  );
}
