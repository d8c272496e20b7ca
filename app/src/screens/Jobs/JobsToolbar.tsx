import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Column, Row } from '../../components/Layout';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useBackButton } from '../../hooks/common/useBackButton';
import type { JobSelection } from '../../hooks/jobs/useJobSelection';
import { space } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { type Job, jobSchema } from '../../types/job';

interface Props {
  status: Job['status'];
  /** The search is null while its field is closed. */
  search: string | null;
  selection: JobSelection;
  onStatusChange: (status: Job['status']) => void;
  onSearchChange: (search: string | null) => void;
}

/** The search covers open and done jobs, so its field takes the place of that choice. */
export function JobsToolbar({
  status,
  search,
  selection,
  onStatusChange,
  onSearchChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const endSearch = () => onSearchChange(null);
  useBackButton(
    selection.isActive || search !== null,
    selection.isActive ? selection.end : endSearch,
  );

  return (
    <Row align="stretch" gap={isCompactLayout ? 'xs' : 's'} paddingX="l" style={styles.bar}>
      {search === null ? (
        <>
          <Column grow justify="center">
            <Segments
              label={t('jobList.show')}
              options={jobSchema.shape.status.options}
              getOptionLabel={(option) => t(`jobs.status.${option}`)}
              value={status}
              onChange={onStatusChange}
            />
          </Column>
          <IconButton
            icon="magnify"
            label={t('jobList.search')}
            color="primary"
            background="primarySoft"
            onPress={() => onSearchChange('')}
          />
        </>
      ) : (
        <Column grow>
          <Input
            autoFocus
            role="searchbox"
            aria-label={t('jobList.search')}
            placeholder={t('jobList.searchPlaceholder')}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            value={search}
            onChangeText={onSearchChange}
            after={
              <Column style={styles.endSearch}>
                <IconButton
                  icon="close"
                  color="textMuted"
                  label={t('jobList.endSearch')}
                  onPress={endSearch}
                />
              </Column>
            }
          />
        </Column>
      )}
      <SelectButton selection={selection} />
    </Row>
  );
}

function SelectButton({ selection }: Pick<Props, 'selection'>): ReactElement {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const label = t(selection.isActive ? 'common.cancel' : 'jobList.select');

  function toggle(): void {
    Keyboard.dismiss();
    if (selection.isActive) selection.end();
    else selection.start();
  }

  if (isCompactLayout) {
    const icon = selection.isActive
      ? 'close-box-multiple-outline'
      : 'checkbox-multiple-marked-outline';
    return (
      <IconButton
        icon={icon}
        label={label}
        color="primary"
        background="primarySoft"
        onPress={toggle}
      />
    );
  }

  return (
    <Touchable background="primarySoft" corners="control" style={styles.select} onPress={toggle}>
      <Text variant="caption" weight="semibold" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: space.xs },
  endSearch: { marginRight: -space.m },
  select: { paddingHorizontal: space.m },
});
