import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyRow } from './EmergencyRow';
import { NewsCard } from './NewsCard';
import { NewsHeading } from './NewsHeading';
import { SiteNotesRow } from './SiteNotesRow';
import { TorqueCard } from './TorqueCard';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ListItemText } from '../../components/ListItemText';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { useNews } from '../../hooks/tools/useNews';
import { TabHeader } from '../Frame/TabHeader';

export function ToolsScreen(): ReactElement {
  const { cached, isLoading, isRefreshing, refresh } = useNews();

  return (
    <Screen>
      <TabHeader tab="Tools" />
      <RowList
        data={cached?.response ?? []}
        keyExtractor={({ id }) => id}
        refreshing={isRefreshing}
        onRefresh={refresh}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Column gap="s" paddingX="l">
            <TorqueCard />
            <EmergencyRow />
            <SiteNotesRow />
            <NewsHeading fetchedAt={cached?.fetchedAt} isLoading={isLoading} onRefresh={refresh} />
          </Column>
        }
        ListEmptyComponent={isLoading ? null : <NoNews />}
        renderItem={({ item }) => <NewsCard item={item} />}
      />
    </Screen>
  );
}

function NoNews(): ReactElement {
  const { t } = useTranslation();

  return (
    <Column paddingX="l" paddingY="xs">
      <Card padding="l">
        <Row gap="l">
          <IconTile icon="newspaper-variant-outline" />
          <ListItemText title={t('news.none')} detail={t('news.noneHint')} />
        </Row>
      </Card>
    </Column>
  );
}
