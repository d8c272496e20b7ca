import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme/metrics';
import type { JobSummary } from '../../types/job';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface JobCardProps {
  job: JobSummary;
  /** The aside stands beside the title, and tells the job from its neighbours in the list. */
  aside: string;
  /** With a value here, the card is a checkbox. */
  checked?: boolean;
  onPress: () => void;
}

interface Props extends JobCardProps, PropsWithChildren {
  /** A stop puts the status line on a red band. */
  isStop: boolean;
}

/** The children are the job's status line. */
export function JobCard({ job, aside, checked, isStop, onPress, children }: Props): ReactElement {
  const isCheckbox = checked !== undefined;

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      background={checked ? 'primarySoft' : 'surface'}
      onPress={onPress}
    >
      <Row gap="m" paddingX="l" style={styles.facts}>
        {isCheckbox && (
          <Icon
            name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={checked ? 'primary' : 'outline'}
            size="header"
          />
        )}
        <Column grow gap="hair">
          <Row wrap justify="space-between" style={styles.titles}>
            <Text variant="label">{job.title}</Text>
            <Text variant="label">{aside}</Text>
          </Row>
          <Order {...job} />
        </Column>
      </Row>
      <Column
        testID="job-status"
        paddingX="l"
        background={isStop ? 'stop' : undefined}
        style={isStop ? styles.band : styles.status}
      >
        {children}
      </Column>
    </Touchable>
  );
}

/** A long customer is cut short, so that the order number stays whole on the same line. */
function Order({
  customer,
  orderNumber,
}: Pick<JobSummary, 'customer' | 'orderNumber'>): ReactElement {
  return (
    <Row gap="xs">
      {customer !== '' && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {customer}
        </Text>
      )}
      {orderNumber !== '' && (
        <Text variant="caption" color="textMuted" style={customer !== '' && styles.afterCustomer}>
          {customer === '' ? orderNumber : `· ${orderNumber}`}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { paddingTop: space.s },
  titles: { columnGap: space.m },
  afterCustomer: { flexShrink: 0, maxWidth: '70%' },
  status: { paddingTop: space.hair, paddingBottom: space.s },
  band: { marginTop: space.icon, paddingTop: space.icon, paddingBottom: space.icon },
});
