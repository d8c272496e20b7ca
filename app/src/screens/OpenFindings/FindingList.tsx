import { type ReactElement, useMemo } from 'react';

import { CardSlice } from '../../components/Card';
import { RowList } from '../../components/RowList';
import { Text } from '../../components/Text';
import { findingPlace } from '../../i18n/findingTexts';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { nameInFarm } from '../../rules/farmGroups';
import { space } from '../../theme/metrics';
import type { OpenFinding } from '../../types/finding';
import type { FarmFindings } from '../../types/findingPage';
import { OpenFindingRow } from '../common/OpenFindingRow';

type Item =
  | { kind: 'heading'; farm: FarmFindings }
  | { kind: 'finding'; farm: FarmFindings; finding: OpenFinding };

interface Props {
  farms: FarmFindings[];
  today: string;
  onEndReached: () => void;
}

export function FindingList({ farms, today, onEndReached }: Props): ReactElement {
  const localizer = useLocalizer();
  const items = useMemo(() => farms.flatMap(toItems), [farms]);

  function renderHeading({ site, findings }: FarmFindings): ReactElement {
    return (
      <Text
        role="heading"
        variant="caption"
        weight="semibold"
        color="textMuted"
        style={{ paddingTop: space.l, paddingBottom: space.s }}
      >
        {joinDistinct(site, localizer.format.number(findings.length))}
      </Text>
    );
  }

  function renderFinding(finding: OpenFinding, { findings }: FarmFindings): ReactElement {
    const neighbours = findings.map(({ turbine }) => turbine);
    // The blade's side makes room for the turbine's name.
    const place = findingPlace({ ...finding.details, side: null }, localizer);

    return (
      <CardSlice isFirst={finding === findings[0]} isLast={finding === findings.at(-1)}>
        <OpenFindingRow
          finding={finding}
          detail={joinDistinct(nameInFarm(finding.turbine, neighbours), place)}
          today={today}
        />
      </CardSlice>
    );
  }

  return (
    <RowList<Item>
      data={items}
      keyExtractor={(item, index) =>
        item.kind === 'finding' ? item.finding.id : `heading ${index}`
      }
      getItemType={({ kind }) => kind}
      ItemSeparatorComponent={null}
      contentContainerStyle={{ paddingHorizontal: space.l, paddingBottom: space.l }}
      onEndReached={onEndReached}
      renderItem={({ item }) =>
        item.kind === 'finding' ? renderFinding(item.finding, item.farm) : renderHeading(item.farm)
      }
    />
  );
}

function toItems(farm: FarmFindings): Item[] {
  return [
    { kind: 'heading', farm },
    ...farm.findings.map((finding): Item => ({ kind: 'finding', farm, finding })),
  ];
}
