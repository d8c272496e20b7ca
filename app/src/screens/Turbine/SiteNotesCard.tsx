import { useNavigation } from '@react-navigation/native';
import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { useLinks } from '../../hooks/common/useLinks';
import { useFarmNote, useSiteNotes } from '../../hooks/site/useSiteNotes';
import { farmNoteFact } from '../../i18n/siteNoteFacts';
import { toDialableNumber } from '../../rules/phoneNumber';
import { nameAndSite } from '../../rules/turbineLabels';
import { SITE_NOTE_FIELDS, type SiteNotes } from '../../types/siteNotes';

export function SiteNotesCard({ turbine }: { turbine: Turbine }): ReactElement {
  const { t } = useTranslation();
  const query = useSiteNotes(turbine.id);

  return (
    <Section title={t('siteNotes.title')}>
      <QueryBoundary query={query}>
        {(notes) => <NoteRows turbine={turbine} notes={notes} />}
      </QueryBoundary>
    </Section>
  );
}

function NoteRows({ turbine, notes }: { turbine: Turbine; notes: SiteNotes }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dial } = useLinks();
  const noted = SITE_NOTE_FIELDS.filter((field) => notes[field] !== '');
  const controlRoom = useFarmNote(turbine, 'controlRoom');
  const access = useFarmNote(turbine, 'access');
  const toDial = controlRoom && toDialableNumber(controlRoom.text);

  return (
    <ListCard>
      {notes.towerId !== '' && (
        <FactRow facts={[{ label: t('siteNotes.fields.towerId'), value: notes.towerId }]} />
      )}
      {controlRoom && <FactRow facts={[farmNoteFact('controlRoom', controlRoom, t)]} />}
      {access && <FactRow facts={[farmNoteFact('access', access, t)]} />}
      {toDial !== null && (
        <ActionRow
          kind="acts"
          icon="phone"
          title={t('siteNotes.callControlRoom')}
          onPress={() => dial(toDial)}
        />
      )}
      <ActionRow
        icon="pencil-outline"
        title={t(noted.length === 0 ? 'siteNotes.add' : 'siteNotes.edit')}
        detail={noted.length === 0 ? t('siteNotes.summary') : undefined}
        onPress={() =>
          navigation.navigate('SiteNotes', { turbineId: turbine.id, label: nameAndSite(turbine) })
        }
      />
    </ListCard>
  );
}
