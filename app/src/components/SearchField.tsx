import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Column } from './Layout';
import { Spinner } from './Spinner';
import { iconSize, space } from '../theme/metrics';

interface Props {
  value: string;
  /** While a search runs, a spinner takes the magnifier's place. */
  isBusy: boolean;
  onChange: (text: string) => void;
}

export function SearchField({ value, isBusy, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Column paddingX="l" style={{ paddingBottom: space.s }}>
      <Input
        role="searchbox"
        aria-label={t('search.field')}
        placeholder={t('search.placeholder')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        before={
          <Column style={{ width: iconSize.header }}>
            {isBusy ? <Spinner /> : <Icon name="magnify" color="textMuted" size="header" />}
          </Column>
        }
        after={
          value !== '' && (
            <Column style={{ marginRight: -space.m }}>
              <IconButton
                icon="close-circle"
                color="outline"
                label={t('search.clearText')}
                onPress={() => onChange('')}
              />
            </Column>
          )
        }
      />
    </Column>
  );
}
