import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/common/useNow';
import { useLocalizer } from '../../i18n/LocaleProvider';

interface Props {
  fetchedAt: string | undefined;
  isLoading: boolean;
  onRefresh: () => void;
}

export function NewsHeading({ fetchedAt, isLoading, onRefresh }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const now = useNow();

  return (
    <Row gap="xs">
      <Row grow wrap justify="space-between">
        <Text role="heading" variant="heading">
          {t('news.title')}
        </Text>
        {fetchedAt !== undefined && (
          <Text variant="caption" color="textMuted">
            {t('news.updated', { age: format.age(fetchedAt, now) })}
          </Text>
        )}
      </Row>
      <IconButton
        icon="refresh"
        color="primary"
        label={t('news.refresh')}
        busy={isLoading}
        onPress={onRefresh}
      />
    </Row>
  );
}
