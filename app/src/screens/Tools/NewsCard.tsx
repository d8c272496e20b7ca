import type { NewsItem } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLinks } from '../../hooks/common/useLinks';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useFormat } from '../../i18n/LocaleProvider';

export function NewsCard({ item }: { item: NewsItem }): ReactElement {
  const format = useFormat();
  const { openWebPage } = useLinks();
  const { title, source, publishedAt, summary, url } = item;

  return (
    <Column paddingX="l" paddingY="xs">
      <Touchable role="link" onPress={() => openWebPage(url)}>
        <Card gap="xs" padding="l">
          <Text variant="small" color="textMuted">
            {joinDistinct(source, publishedAt && format.date(publishedAt))}
          </Text>
          <Text variant="label">{title}</Text>
          {summary !== null && (
            <Text variant="caption" color="textMuted">
              {summary}
            </Text>
          )}
        </Card>
      </Touchable>
    </Column>
  );
}
