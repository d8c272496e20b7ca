import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { size, space } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** The header of a tab. Its children are the actions on the right. */
export function TitleHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Row gap="xs" style={{ minHeight: size.control, paddingLeft: space.l, paddingRight: space.xs }}>
      <Text role="heading" variant="title" grow numberOfLines={1}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

interface BackHeaderProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** A sheet closes, where a page goes back. */
  isSheet?: boolean;
  onBack: () => void;
}

export function BackHeader({
  title,
  subtitle,
  isSheet,
  onBack,
  children,
}: BackHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="xs" paddingX="xs" style={{ minHeight: size.control }}>
      <IconButton
        icon={isSheet ? 'close' : 'arrow-left'}
        label={t(isSheet ? 'common.close' : 'common.back')}
        onPress={onBack}
      />
      <Column grow>
        {title !== undefined && (
          <Text role="heading" variant="label" numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}
