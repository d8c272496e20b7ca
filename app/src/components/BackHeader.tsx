import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import type { ColorName } from '../theme/colors';
import { size, space } from '../theme/metrics';

interface Props extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** A sheet closes, where a page goes back. */
  isSheet?: boolean;
  /** For a header on a coloured ground. */
  color?: ColorName;
  onBack: () => void;
}

export function BackHeader({
  title,
  subtitle,
  isSheet,
  color,
  onBack,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="xs" paddingX="xs" style={{ minHeight: size.control }}>
      <IconButton
        icon={isSheet ? 'close' : 'arrow-left'}
        label={t(isSheet ? 'common.close' : 'common.back')}
        color={color}
        onPress={onBack}
      />
      <Column grow style={{ paddingRight: space.s }}>
        {title !== undefined && (
          <Text role="heading" variant="label" color={color} numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color={color ?? 'textMuted'} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}
