import type { Turbine } from '@turmlog/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useDistinctions } from '../../hooks/directory/useDistinctions';
import { joinDistinct } from '../../i18n/joinDistinct';
import { makeOf } from '../../rules/turbineLabels';

const COLLAPSED_COUNT = 3;

interface Props {
  /** The farm includes the first turbine, which is not offered again. */
  farm: Turbine[];
  firstId: string;
  tickedIds: string[];
  onTick: (tickedIds: string[]) => void;
}

/** Until it is expanded, the list shows the turbines that follow the first one, and any that are ticked. */
export function FarmTurbines({ farm, firstId, tickedIds, onTick }: Props): ReactElement {
  const { t } = useTranslation();
  const distinctionText = useDistinctions(farm);
  const [isExpanded, setIsExpanded] = useState(false);

  const others = farm.filter(({ id }) => id !== firstId);
  const firstIndex = farm.findIndex(({ id }) => id === firstId);
  // Near the end of the farm, earlier turbines fill the list up.
  const maxStart = Math.max(0, others.length - COLLAPSED_COUNT);
  const start = Math.min(firstIndex, maxStart);
  const neighbours = others.slice(start, start + COLLAPSED_COUNT);
  const shown = others.filter(
    (other) => isExpanded || neighbours.includes(other) || tickedIds.includes(other.id),
  );

  return (
    <Section
      title={t('jobForm.sameFarm')}
      aside={t('jobForm.ticked', { ticked: tickedIds.length, total: others.length })}
    >
      <ListCard>
        {shown.map((other) => (
          <CheckRow
            key={other.id}
            label={other.name}
            detail={joinDistinct(
              other.status === 'planned' ? t('status.planned') : makeOf(other),
              distinctionText(other),
            )}
            checked={tickedIds.includes(other.id)}
            onChange={(checked) =>
              onTick(checked ? [...tickedIds, other.id] : tickedIds.filter((id) => id !== other.id))
            }
          />
        ))}
        {shown.length < others.length && (
          <TextButton
            icon="chevron-down"
            label={t('jobs.showAll', { count: others.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </Section>
  );
}
