import { GROUND_WIND_HEIGHT_M } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Divider, Row } from '../../components/Layout';
import { Reading } from '../../components/Reading';
import { Text } from '../../components/Text';
import { gustTone, TONES } from '../../components/tones';
import { TurbineDrawing } from '../../components/TurbineDrawing';
import { ICON_LINE_INDENT, WorstHazard } from '../../components/weather/HazardLine';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useFormat } from '../../i18n/LocaleProvider';
import { space } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { Judgement, WeatherContext } from '../../types/weather';

/**
 * `HUB_HEIGHT_PT` is the height of the drawn hub. The text under the hub's line is as high, so the two align.
 */
const HUB_HEIGHT_PT = 168;
const TOWER_FROM_RIGHT_PT = 82;
const MAX_ROTOR_RADIUS_PT = 74;

interface Props {
  context: WeatherContext;
  judgement: Judgement;
  rotorDiameterM: number | null;
}

/** Shows the gusts at the hub and at 10 m, each level with that height in the drawing. */
export function HubWind({ context, judgement, rotorDiameterM }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isCompactLayout = useIsCompactLayout();

  const { weather, limitMs } = context;
  const { hubHeightM, hubHeightEstimated } = weather;
  const { conditions } = judgement;
  const tone = gustTone(judgement);
  const mean = (windMs: number | null) => t('weather.mean', { wind: format.wind(windMs) });
  const rotorToScale = ((rotorDiameterM ?? hubHeightM) / 2 / hubHeightM) * HUB_HEIGHT_PT;

  return (
    <Column
      style={[styles.readings, { paddingRight: isCompactLayout ? space.xl : TOWER_FROM_RIGHT_PT }]}
    >
      {!isCompactLayout && (
        <Column align="center" style={styles.drawing}>
          <TurbineDrawing
            hubHeight={HUB_HEIGHT_PT}
            rotorRadius={Math.min(rotorToScale, MAX_ROTOR_RADIUS_PT)}
            showsSweep
          />
        </Column>
      )}

      <Reading
        label={t('weather.gustAtHub', { height: format.length(hubHeightM) })}
        value={format.gust(conditions.gustHubMs, limitMs)}
        unit={format.windUnit}
        color={tone ? TONES[tone].onPanel : 'onPanel'}
      />
      <Divider color="panelLine" />

      <Column justify="space-between" gap="s" style={styles.underHub}>
        <Text variant="caption" color="onPanelMuted">
          {joinDistinct(
            mean(conditions.windHubMs),
            t(hubHeightEstimated ? 'weather.estimated' : 'weather.calculated'),
          )}
        </Text>

        <Column accessible>
          <WorstHazard judgement={judgement} variant="label" />
          <Text variant="caption" color="onPanelMuted" style={ICON_LINE_INDENT}>
            {t('weather.limit', { limit: format.speed(limitMs) })}
          </Text>
        </Column>

        <Column accessible>
          <Text variant="caption" weight="medium" color="onPanelMuted">
            {t('weather.gustAt', { height: format.length(GROUND_WIND_HEIGHT_M) })}
          </Text>
          <Row align="baseline" gap="icon">
            <Text variant="figure" color="onPanel">
              {format.gust(conditions.gustMs, limitMs)}
            </Text>
            <Text variant="caption" color="onPanelMuted" grow>
              {joinDistinct(format.windUnit, mean(conditions.windMs))}
            </Text>
          </Row>
          <Divider color="panelLine" />
        </Column>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  readings: { paddingTop: space.l, paddingLeft: space.xl },
  drawing: { position: 'absolute', right: 0, bottom: 0, width: 2 * TOWER_FROM_RIGHT_PT },
  underHub: { minHeight: HUB_HEIGHT_PT, paddingTop: space.xs, paddingBottom: space.m },
});
