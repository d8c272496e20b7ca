import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Topic } from './Topic';
import libraries from '../../../licences/collected.json';
import { ActionRow } from '../../components/ActionRow';
import { BackHeader } from '../../components/BackHeader';
import { Card } from '../../components/Card';
import { OSM_LICENCE_URL } from '../../components/OsmCredit';
import { Screen, ScrollBody } from '../../components/Screen';
import { useLinks } from '../../hooks/common/useLinks';
import type { ScreenProps } from '../../types/navigation';

/** Each source lists the links that its licence requires. */
const SOURCES = [
  {
    id: 'register',
    links: [
      {
        name: 'Bundesnetzagentur',
        url: 'https://www.marktstammdatenregister.de/MaStR/Datendownload',
      },
      { name: 'dl-de/by-2-0', url: 'https://www.govdata.de/dl-de/by-2-0' },
    ],
  },
  {
    id: 'weather',
    links: [
      { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
      { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
    ],
  },
  { id: 'warnings', links: [{ name: 'Deutscher Wetterdienst', url: 'https://www.dwd.de/' }] },
  { id: 'places', links: [{ name: 'OpenStreetMap', url: OSM_LICENCE_URL }] },
  { id: 'map', links: [] },
  { id: 'news', links: [] },
] as const;

export function SourcesScreen({ navigation }: ScreenProps<'Sources'>): ReactElement {
  const { t } = useTranslation();
  const { openWebPage } = useLinks();

  return (
    <Screen>
      <BackHeader title={t('sources.title')} onBack={() => navigation.goBack()} />
      <ScrollBody>
        {SOURCES.map(({ id, links }) => (
          <Topic key={id} title={t(`sources.${id}.title`)} text={t(`sources.${id}.text`)}>
            {links.map(({ name, url }) => (
              <ActionRow key={url} kind="leaves" title={name} onPress={() => openWebPage(url)} />
            ))}
          </Topic>
        ))}
        <Card>
          <ActionRow
            title={t('libraries.title')}
            detail={t('libraries.total', { total: libraries.length })}
            onPress={() => navigation.navigate('Libraries')}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
