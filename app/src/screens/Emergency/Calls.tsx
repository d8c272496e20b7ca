import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Call112 } from '../../components/Call112';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SmallPrint } from '../../components/SmallPrint';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLinks } from '../../hooks/common/useLinks';
import { useFarmNote } from '../../hooks/site/useSiteNotes';
import { toDialableNumber } from '../../rules/phoneNumber';
import { size } from '../../theme/metrics';

/** Offshore, the farm's control room runs the rescue, so its number comes before 112. */
export function Calls({ turbine }: { turbine: Turbine | undefined }): ReactElement {
  const { t } = useTranslation();
  const { dial } = useLinks();
  const controlRoom = useFarmNote(turbine, 'controlRoom');
  const controlRoomCall = controlRoom && (
    <>
      <ControlRoomCall number={controlRoom.text} />
      {controlRoom.neighbour && (
        <SmallPrint>{t('siteNotes.notedAt', { name: controlRoom.neighbour.name })}</SmallPrint>
      )}
    </>
  );

  return turbine?.offshore ? (
    <Column gap="s">
      <Notice
        tone="caution"
        title={t('emergency.offshore')}
        detail={t(controlRoom ? 'emergency.offshoreHint' : 'emergency.offshoreNoNumber')}
      />
      {controlRoomCall}
      <Call112 onDial={dial} />
    </Column>
  ) : (
    <Column gap="s">
      <Call112 onDial={dial} />
      {controlRoomCall}
    </Column>
  );
}

/**
 * If the note is not clearly one phone number, it is shown as text so that it can be dialled by
 * hand.
 */
function ControlRoomCall({ number }: { number: string }): ReactElement {
  const { t } = useTranslation();
  const { dial } = useLinks();
  const toDial = toDialableNumber(number);

  if (toDial === null) {
    return (
      <Card>
        <FactRow facts={[{ label: t('siteNotes.fields.controlRoom'), value: number }]} />
      </Card>
    );
  }

  return (
    <Touchable
      aria-label={t('siteNotes.callControlRoom')}
      background="surface"
      border="outline"
      corners="control"
      style={{ minHeight: size.largeControl }}
      onPress={() => dial(toDial)}
    >
      <Row wrap justify="space-between" gap="s" paddingX="l" paddingY="s">
        <Row gap="s">
          <Icon name="headset" />
          <Text variant="label">{t('emergency.controlRoom')}</Text>
        </Row>
        <Text>{number}</Text>
      </Row>
    </Touchable>
  );
}
