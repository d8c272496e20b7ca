import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { radius } from '../theme/metrics';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint?: string;
}

/** Fills a screen that has nothing to show. Its children say what to do next. */
export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
      <Column grow />
      <Column align="center" gap="m" padding="xxl">
        <Column background="primarySoft" padding="xl" style={{ borderRadius: radius.panel }}>
          <Icon name={icon} color="primary" size="hero" />
        </Column>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {hint !== undefined && (
          <Text color="textMuted" align="center">
            {hint}
          </Text>
        )}
        {children}
      </Column>
      <Column style={{ flex: 3 }} />
    </ScrollView>
  );
}
