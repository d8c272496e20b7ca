import type { ReactElement } from 'react';

import { Choices } from '../../components/Choices';
import { FindingRow } from '../../components/findings/FindingRow';
import { Column } from '../../components/Layout';
import { useServices } from '../../contexts/ServicesContext';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useSetFindingState } from '../../hooks/findings/useFindings';
import { findingPlace, findingTitle } from '../../i18n/findingTexts';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { berlinDay } from '../../rules/berlin';
import { space } from '../../theme/metrics';
import type { EditableFinding } from '../../types/finding';

const CHECKED_STATES = ['fixed', 'stillThere'] as const;

interface Props {
  jobId: string;
  finding: EditableFinding;
  onOpen: () => void;
}

/** A second tap takes the choice back. Only a checked finding opens, to get this job's wording and photos. */
export function EarlierFinding({ jobId, finding, onOpen }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { now } = useServices();
  const confirm = useConfirm();
  const setState = useSetFindingState(jobId);
  const { id, details, foundOn } = finding;
  const chosen = CHECKED_STATES.find((state) => state === finding.state) ?? null;
  const since = t('jobFindings.since', { date: format.shortDate(foundOn, berlinDay(now())) });

  function takeBack(): void {
    const clear = () => setState.mutate({ id, state: null });

    if (finding.isReworded || finding.photoIds.length > 0) {
      confirm(
        {
          title: t('jobFindings.takeBackTitle'),
          message: t('jobFindings.takeBackMessage'),
          action: 'discard',
        },
        clear,
      );
    } else {
      clear();
    }
  }

  return (
    <>
      <FindingRow
        details={details}
        detail={joinDistinct(findingPlace(details, localizer), since)}
        hasChevron={chosen !== null}
        onPress={chosen ? onOpen : undefined}
      />
      <Column paddingX="l" style={{ marginTop: -space.xs, paddingBottom: space.m }}>
        <Choices
          perRow="fit"
          label={findingTitle(details, localizer)}
          options={CHECKED_STATES}
          getOptionLabel={(state) => t(`finding.states.${state}`)}
          getOptionIcon={(state) => (state === chosen ? 'check-bold' : undefined)}
          value={chosen}
          onChange={(state) => (state === chosen ? takeBack() : setState.mutate({ id, state }))}
        />
      </Column>
    </>
  );
}
