import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useJobFindings } from '../../hooks/findings/useFindings';
import { movedText } from '../../i18n/boltTexts';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { componentOfJoint } from '../../rules/bolts/componentOfJoint';
import { parseCounts } from '../../rules/bolts/counts';
import type { BoltInput } from '../../rules/bolts/input';
import { EMPTY_DETAILS } from '../../rules/findings/emptyDetails';

interface Props {
  jobId: string;
  entryId: string;
  input: BoltInput;
}

/** Offers a finding for the moved bolts. The finding takes the entry's id, so a joint has only one. */
export function MovedBolts({ jobId, entryId, input }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const hasFinding = useJobFindings(jobId).data?.some(({ id }) => id === entryId);
  const counts = parseCounts(input);
  const moved = counts.movedBolts.value ?? [];
  const checked = counts.checkedCount.value;
  if (moved.length === 0) return null;

  const title = movedText(moved, localizer);

  function addFinding(): void {
    const description = [input.joint.trim(), title].filter(Boolean).join(': ');
    const prefill = { ...EMPTY_DETAILS, description, component: componentOfJoint(input.joint) };

    navigation.navigate('Finding', { jobId, newFindingId: entryId, prefill });
  }

  return (
    <Card>
      <Row background="cautionSoft" gap="m" paddingX="l" paddingY="m">
        <Icon name="alert" color="caution" />
        <Column grow>
          <Text variant="label" color="caution">
            {title}
          </Text>
          {checked !== null && (
            <Text variant="caption" color="caution">
              {t('bolts.movedOfChecked', { moved: moved.length, checked })}
            </Text>
          )}
        </Column>
      </Row>
      {hasFinding ? (
        <ActionRow
          icon="alert-outline"
          title={t('bolts.openFinding')}
          onPress={() => navigation.navigate('Finding', { jobId, findingId: entryId })}
        />
      ) : (
        <ActionRow icon="plus" title={t('bolts.addFinding')} onPress={addFinding} />
      )}
    </Card>
  );
}
