import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Column } from './Layout';
import { space } from '../theme/metrics';

interface Props {
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ value, onChange }: Props): ReactElement {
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
        before={<Icon name="magnify" color="textMuted" size="header" />}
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
