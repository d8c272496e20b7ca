import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogoSetting } from './LogoSetting';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { useSettings } from '../../contexts/SettingsContext';
import { useChangeSettings } from '../../hooks/settings/useChangeSettings';
import type { Sender } from '../../types/report';

export function CompanyFields(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const change = useChangeSettings();

  const field = (name: keyof Sender) => (
    <Field
      label={t(`settings.${name}`)}
      multiline={name === 'companyContact'}
      autoCapitalize="words"
      autoCorrect={false}
      value={settings[name]}
      onChangeText={(text) => change({ [name]: text })}
    />
  );

  return (
    <Card gap="s" padding="l">
      {field('company')}
      {field('companyContact')}
      {field('technician')}
      <LogoSetting />
    </Card>
  );
}
