import type { Turbine } from '@turmlog/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChosenCard } from './ChosenCard';
import { GroupList } from './GroupList';
import type { PlanMarker } from './layout/markers';
import { PLAN_RANGE } from './layout/view';
import { Plan } from './Plan';
import { BackHeader } from '../../components/BackHeader';
import { Column, Divider } from '../../components/Layout';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useNearestTurbines } from '../../hooks/directory/useNearestTurbines';
import { useLivePosition } from '../../hooks/location/usePosition';
import { siteOf } from '../../rules/turbineLabels';
import type { Size } from '../../types/map';
import type { ScreenProps } from '../../types/navigation';
import { EmergencyPill } from '../Frame/EmergencyPill';

export function FarmPlanScreen({ navigation, route }: ScreenProps<'FarmPlan'>): ReactElement {
  const { t } = useTranslation();
  const { turbine: origin } = route.params;
  const neighbours = useNearestTurbines(origin, PLAN_RANGE);
  const position = useLivePosition();
  const [chosen, setChosen] = useState(origin);
  const [group, setGroup] = useState<Turbine[] | null>(null);
  const [planSize, setPlanSize] = useState<Size | null>(null);

  function choose(turbine: Turbine): void {
    setChosen(turbine);
    setGroup(null);
  }

  function pressMarker({ turbine, others }: PlanMarker): void {
    if (others.length === 0) choose(turbine);
    else setGroup([turbine, ...others]);
  }

  return (
    <Screen>
      <BackHeader
        title={siteOf(chosen)}
        subtitle={t('plan.subtitle')}
        onBack={() => navigation.goBack()}
      >
        <EmergencyPill turbine={chosen} />
      </BackHeader>
      <Divider />
      <Column
        grow
        background="surface"
        testID="plan"
        onLayout={({ nativeEvent }) => setPlanSize(nativeEvent.layout)}
      >
        <QueryBoundary query={neighbours}>
          {(turbines) =>
            planSize && (
              <Plan
                origin={origin}
                turbines={turbines}
                chosen={chosen}
                fix={position.fix}
                size={planSize}
                onPressMarker={pressMarker}
              />
            )
          }
        </QueryBoundary>
        {group && <GroupList turbines={group} onPick={choose} onClose={() => setGroup(null)} />}
      </Column>
      <ChosenCard
        turbine={chosen}
        position={position}
        onDetails={() => navigation.popTo('Turbine', { turbineId: chosen.id })}
      />
    </Screen>
  );
}
