import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '../../components/Layout';
import { StatusLabel } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { joinDistinct } from '../../i18n/joinDistinct';
import { siteOf } from '../../rules/turbineLabels';
import { radius } from '../../theme/metrics';

/** A longer name is set smaller, because at title size it would push the weather off the screen. */
const MAX_TITLE_LENGTH = 12;

export function Heading({ turbine }: { turbine: Turbine }): ReactElement {
  const { t } = useTranslation();

  return (
    <Column>
      <Row wrap justify="space-between" gap="xs">
        <Text
          role="heading"
          variant={turbine.name.length <= MAX_TITLE_LENGTH ? 'title' : 'figure'}
          weight="semibold"
        >
          {turbine.name}
        </Text>
        <Column
          background={turbine.status === 'planned' ? 'cautionSoft' : 'primarySoft'}
          paddingX="s"
          paddingY="xs"
          style={{ borderRadius: radius.badge }}
        >
          <StatusLabel status={turbine.status} />
        </Column>
      </Row>
      <Text variant="caption" color="textMuted">
        {joinDistinct(
          siteOf(turbine),
          turbine.offshore ? t('turbine.offshore') : turbine.municipality,
        )}
      </Text>
    </Column>
  );
}
