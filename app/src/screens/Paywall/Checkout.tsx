import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Column, Divider, Row } from '../../components/Layout';
import { SmallPrint } from '../../components/SmallPrint';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useOffer, useStoreAction } from '../../hooks/billing/useBilling';
import { useEntitlement } from '../../hooks/billing/useEntitlement';
import { useLinks } from '../../hooks/common/useLinks';
import { useFormat } from '../../i18n/LocaleProvider';

export function Checkout({ onUnlocked }: { onUnlocked: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { bottom } = useSafeAreaInsets();
  const { openPublisherPage } = useLinks();
  const { status, trialEndsAt } = useEntitlement();
  const offer = useOffer();
  const store = useStoreAction();

  function run(action: 'startTrial' | 'purchase' | 'restore'): void {
    const wanted = action === 'startTrial' ? 'trial' : 'active';

    store.mutate(action, {
      onSuccess: (entitlement) => {
        if (entitlement.status === wanted) onUnlocked();
      },
    });
  }

  const pendingAction = store.isPending ? store.variables : null;
  const hasTrialLeft = status === 'none';
  return (
    <Column gap="s" style={{ paddingBottom: bottom }}>
      <Divider />
      <Column gap="xs" paddingY="s">
        <Text variant="label" align="center">
          {hasTrialLeft
            ? t('billing.trialTerms')
            : t(`billing.status.${status}`, { date: trialEndsAt && format.date(trialEndsAt) })}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('billing.jobsStay')}
        </Text>
        {status === 'expired' && (
          <Text variant="caption" align="center">
            {t('billing.whereToExport', { action: t('export.start') })}
          </Text>
        )}
      </Column>

      {hasTrialLeft && (
        <Button
          label={t('billing.startTrial')}
          busy={pendingAction === 'startTrial'}
          onPress={() => run('startTrial')}
        />
      )}
      {offer.data && (
        <>
          <Button
            label={t(`billing.subscribe.${offer.data.period}`, { price: offer.data.price })}
            variant={hasTrialLeft ? 'soft' : 'primary'}
            busy={pendingAction === 'purchase'}
            onPress={() => run('purchase')}
          />
          <SmallPrint>{t('billing.renews')}</SmallPrint>
        </>
      )}
      {offer.data === null && !hasTrialLeft && <SmallPrint>{t('billing.notOnSale')}</SmallPrint>}
      {offer.isError && (
        <Button
          label={t('billing.loadPrice')}
          icon="refresh"
          variant="soft"
          onPress={() => void offer.refetch()}
        />
      )}

      <Row wrap justify="space-evenly">
        {offer.data !== null && (
          <TextButton label={t('billing.restore')} onPress={() => run('restore')} />
        )}
        <TextButton label={t('billing.terms')} onPress={() => openPublisherPage('termsUrl')} />
        <TextButton label={t('billing.privacy')} onPress={() => openPublisherPage('privacyUrl')} />
      </Row>
    </Column>
  );
}
