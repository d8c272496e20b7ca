import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Panel } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { StatusLabel } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useLinks } from '../../hooks/common/useLinks';
import { useNow } from '../../hooks/common/useNow';
import type { LivePosition } from '../../hooks/location/usePosition';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { fixQuality } from '../../i18n/positionFacts';
import { isOldFix } from '../../rules/emergency';
import { bearingDeg, distanceM } from '../../rules/geo';
import { isRoughFix, isRoughRegisterPosition } from '../../rules/roughPosition';
import { radius, size, space } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { Fix } from '../../types/location';

const ARROW_DIAMETER = 52;

interface Props {
  turbine: Turbine;
  position: LivePosition;
  onDetails: () => void;
}

export function ChosenCard({ turbine, position, onDetails }: Props): ReactElement {
  const { t } = useTranslation();
  const { openDirections } = useLinks();
  const { bottom } = useSafeAreaInsets();

  return (
    <Column background="surface" paddingX="l" style={{ paddingBottom: bottom + space.s }}>
      <Panel gap="s" paddingX="l" paddingY="m">
        <Row justify="space-between" gap="s">
          <Text role="heading" variant="label" color="onPanel" numberOfLines={2}>
            {turbine.name}
          </Text>
          <StatusLabel status={turbine.status} on="panel" />
        </Row>
        <Column justify="center" style={{ minHeight: size.control }}>
          {position.fix ? (
            <DistanceAndBearing fix={position.fix} turbine={turbine} />
          ) : (
            <NoPosition {...position} />
          )}
        </Column>
        {isRoughRegisterPosition(turbine) && (
          <Text variant="small" color="panelCaution">
            {t('turbine.rough')}
          </Text>
        )}
        <Row gap="s">
          <Button grow variant="onPanel" label={t('plan.details')} onPress={onDetails} />
          {!turbine.offshore && (
            <Button
              grow
              variant="outline"
              label={t('turbine.navigate')}
              onPress={() => openDirections(turbine)}
            />
          )}
        </Row>
      </Panel>
    </Column>
  );
}

/** The arrow is drawn with north up, like the plan. It does not turn with the phone. */
function DistanceAndBearing({ fix, turbine }: { fix: Fix; turbine: Turbine }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const now = useNow();
  const isCompactLayout = useIsCompactLayout();
  const bearing = bearingDeg(fix, turbine);

  return (
    <Row accessible gap="m">
      {!isCompactLayout && (
        <Column
          background="panelRaised"
          align="center"
          justify="center"
          style={{
            width: ARROW_DIAMETER,
            height: ARROW_DIAMETER,
            borderRadius: radius.full,
            transform: [{ rotate: `${bearing}deg` }],
          }}
        >
          <Icon name="navigation" color="panelAccent" size="header" />
        </Column>
      )}
      <Column grow>
        <Row wrap align="baseline" style={{ columnGap: space.s }}>
          <Text variant="title" color="onPanel">
            {format.distance(distanceM(fix, turbine))}
          </Text>
          <Text color="onPanelMuted">{`${format.direction(bearing)} ${bearing}°`}</Text>
        </Row>
        <Text
          variant="small"
          color={isOldFix(fix, now) || isRoughFix(fix) ? 'panelCaution' : 'onPanelMuted'}
        >
          {t('plan.gps', { quality: fixQuality(fix, now, localizer) })}
        </Text>
      </Column>
    </Row>
  );
}

function NoPosition({ problem, requestPermission }: LivePosition): ReactElement {
  const { t } = useTranslation();

  return problem === 'denied' ? (
    <TextButton
      icon="crosshairs-gps"
      color="panelAccent"
      label={t('position.allow')}
      onPress={requestPermission}
    />
  ) : (
    <Text color="onPanelMuted">{t(`position.${problem ?? 'searching'}`)}</Text>
  );
}
