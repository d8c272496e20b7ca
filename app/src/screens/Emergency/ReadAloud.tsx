import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { CallPosition } from '../../i18n/callPositions';
import { createLocalizer } from '../../i18n/createLocalizer';
import { callText, type CallText, type Emergency } from '../../i18n/emergencyCall';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';

const inGerman = createLocalizer('de', 'metric');
const LABEL_WIDTH = 96;

/** The dispatcher speaks German, so the text is shown in German whatever the app's language. */
export function ReadAloud(emergency: Emergency): ReactElement {
  const { t, i18n } = useTranslation();
  const localizer = useLocalizer();
  const isGerman = i18n.language === 'de';

  return (
    <Panel>
      <Script title={t('emergency.readAloud')} text={callText(emergency, inGerman)} />
      {!isGerman && (
        <>
          <Divider color="panelLine" />
          <Script title={t('emergency.translation')} text={callText(emergency, localizer)} />
        </>
      )}
      <Column background="panelRaised" paddingX="xl" paddingY="m">
        <Text variant="caption" color="onPanel">
          {t('emergency.then')}
        </Text>
      </Column>
    </Panel>
  );
}

function Script({ title, text }: { title: string; text: CallText }): ReactElement {
  const { t } = useTranslation();
  const Line = useIsCompactLayout() ? Column : Row;

  return (
    <Column gap="s" paddingX="xl" paddingY="l">
      <IconLine icon="account-voice" color="onPanelMuted">
        {title}
      </IconLine>
      <Text color="onPanel">{text.opening}</Text>
      <Column gap="hair">
        {text.facts.map(({ label, value }, index) => (
          <Line key={label} accessible align="baseline" gap="hair">
            <Text
              variant="caption"
              color="onPanel"
              style={{ minWidth: LABEL_WIDTH, flexShrink: 0 }}
            >
              {label}
            </Text>
            {value === null ? (
              <Text variant="label" color="panelCaution">
                {t('emergency.noTowerId')}
              </Text>
            ) : (
              <Text variant={index === 0 ? 'title' : 'label'} color="panelAccent">
                {value}
              </Text>
            )}
          </Line>
        ))}
      </Column>
      {text.positions.map((position) => (
        <PositionLines key={position.label} {...position} />
      ))}
      {text.positions.length === 0 && (
        <Text variant="label" color="panelCaution">
          {t('emergency.noPosition')}
        </Text>
      )}
      <Text color="onPanel">{text.request}</Text>
    </Column>
  );
}

function PositionLines({ label, coordinates, caveat }: CallPosition): ReactElement {
  return (
    <Column accessible gap="hair">
      <Text variant="caption" color="onPanel">
        {label}
      </Text>
      <Text variant="label" color="panelAccent">
        {coordinates}
      </Text>
      {caveat !== null && (
        <Text variant="caption" weight="semibold" color="panelCaution">
          {caveat}
        </Text>
      )}
    </Column>
  );
}
