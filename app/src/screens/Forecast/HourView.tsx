import type { ReactElement } from 'react';

import { ForecastCaption } from './ForecastCaption';
import { HourChart } from './HourChart';
import { HourRow } from './HourRow';
import { WorkWindows } from './WorkWindows';
import { ListCard, Panel } from '../../components/Card';
import { Column } from '../../components/Layout';
import { judgeNow } from '../../rules/weather/judge';
import type { DayPlan } from '../../rules/weather/windows';
import type { WeatherContext } from '../../types/weather';

interface Props {
  context: WeatherContext;
  plan: DayPlan;
  pager: ReactElement;
}

/**
 * The chart's bars are too thin to tap, so a list gives the details of the hours that are not over.
 */
export function HourView({ context, plan, pager }: Props): ReactElement {
  const { limitMs } = context;
  const nowIndex = plan.hours.findIndex(({ isNow }) => isNow);

  return (
    <>
      <Panel>
        {pager}
        <Column gap="s" paddingX="xl" paddingY="l">
          <WorkWindows plan={plan} />
          <HourChart hours={plan.hours} nowIndex={nowIndex} limitMs={limitMs} />
          <ForecastCaption context={context} />
        </Column>
      </Panel>
      <ListCard>
        {nowIndex >= 0 && <HourRow time="now" judgement={judgeNow(context)} limitMs={limitMs} />}
        {plan.hours.slice(nowIndex + 1).map((hour) => (
          <HourRow
            key={hour.time}
            time={hour.time}
            judgement={hour}
            limitMs={limitMs}
            isTooDark={hour.isTooDark}
          />
        ))}
      </ListCard>
    </>
  );
}
