import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLine } from '../../components/IconLine';
import { Row } from '../../components/Layout';
import { TextButton } from '../../components/TextButton';
import { useChangeFilters } from '../../contexts/FiltersContext';
import { NO_FILTERS } from '../../rules/filters';
import { radius, space } from '../../theme/metrics';

export function HiddenByFilters({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const changeFilters = useChangeFilters();

  return (
    <Row
      background="cautionSoft"
      justify="space-between"
      gap="m"
      paddingX="m"
      style={{ marginHorizontal: space.l, marginTop: space.s, borderRadius: radius.control }}
    >
      <IconLine icon="filter-outline" color="caution">
        {t('search.hidden', { count })}
      </IconLine>
      <TextButton label={t('filters.clear')} onPress={() => changeFilters(NO_FILTERS)} />
    </Row>
  );
}
