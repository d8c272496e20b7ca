import type { ReactElement } from 'react';

import { SeverityBadge } from './SeverityBadge';
import { findingPlace, findingTitle } from '../../i18n/findingTexts';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { isOverdue } from '../../rules/findings/isOverdue';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { FindingDetails } from '../../types/finding';
import { Icon } from '../Icon';
import { IconLine } from '../IconLine';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_TITLE_LINES = 3;

interface Props {
  details: FindingDetails;
  /** The detail is the line below the title. By default it is the finding's place. */
  detail?: string;
  /** With this ISO day, the row says when the finding is due or that it is overdue. */
  today?: string;
  isFixed?: boolean;
  /** A chevron says that the row opens, where it does not stand in a list of rows that do. */
  hasChevron?: boolean;
  onPress?: () => void;
}

export function FindingRow({
  details,
  detail,
  today,
  isFixed,
  hasChevron,
  onPress,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const isCompact = useIsCompactLayout();
  const { severity, dueDate } = details;
  const title = findingTitle(details, localizer);
  const subtitle = detail ?? findingPlace(details, localizer);
  const showsDue = today !== undefined && dueDate !== null;
  const showsOverdue = showsDue && isOverdue(dueDate, today);
  const due = showsDue
    ? t(showsOverdue ? 'finding.overdue' : 'finding.due', {
        date: format.shortDate(dueDate, today),
      })
    : null;
  const fixed = isFixed ? t('finding.states.fixed') : null;

  const status = (
    <>
      <Row>
        <SeverityBadge severity={severity} />
      </Row>
      {isFixed && (
        <IconLine icon="check-bold" color="go">
          {fixed}
        </IconLine>
      )}
      {showsOverdue && (
        <IconLine icon="clock-alert-outline" color="caution" weight="semibold">
          {due}
        </IconLine>
      )}
      {showsDue && !showsOverdue && (
        <Text variant="caption" color="textMuted">
          {due}
        </Text>
      )}
    </>
  );
  const content = (
    <Row gap="s" paddingX="l" paddingY="m">
      <Column grow gap="hair">
        <Text variant="label" numberOfLines={MAX_TITLE_LINES}>
          {title}
        </Text>
        {subtitle !== '' && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {isCompact && (
          <Row wrap gap="s">
            {status}
          </Row>
        )}
      </Column>
      {!isCompact && (
        <Column align="flex-end" gap="hair">
          {status}
        </Column>
      )}
      {hasChevron && <Icon name="chevron-right" color="outline" />}
    </Row>
  );
  if (!onPress) return content;

  return (
    <Touchable
      aria-label={joinDistinct(title, subtitle, t(`finding.severities.${severity}`), fixed, due)}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}
