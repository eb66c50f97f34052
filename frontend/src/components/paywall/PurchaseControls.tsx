import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlanPurchase } from '../../hooks/usePlanPurchase';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { LegalLinks } from '../common/LegalLinks';
import { OfferCard } from './OfferCard';

export function PurchaseControls({ purchase }: { purchase: PlanPurchase }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { offer, offerError, reloadOffer, runningAction, outcome, errorMessage, runAction } =
    purchase;

  return (
    <View style={styles.controls}>
      {offerError ? (
        <Banner tone="warning" icon="cloud-offline-outline" message={offerError} />
      ) : (
        <OfferCard offer={offer} />
      )}
      {outcome && (
        <Banner
          tone={outcome === 'pending' ? 'info' : 'warning'}
          icon={outcome === 'pending' ? 'time-outline' : 'information-circle-outline'}
          message={t(`paywall.outcome.${outcome}`)}
        />
      )}
      {errorMessage && errorMessage !== offerError && (
        <Banner tone="error" icon="alert-circle-outline" message={errorMessage} />
      )}
      <View>
        {offerError ? (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            onPress={reloadOffer}
          />
        ) : (
          <Button
            label={t('paywall.subscribe')}
            isDisabled={!offer || runningAction === 'restore'}
            isLoading={runningAction === 'subscribe'}
            onPress={() => runAction('subscribe')}
          />
        )}
        <LegalLinks>
          <Button
            variant="text"
            size="small"
            label={t('paywall.restore')}
            isDisabled={runningAction === 'subscribe'}
            isLoading={runningAction === 'restore'}
            onPress={() => runAction('restore')}
          />
        </LegalLinks>
      </View>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ controls: { gap: spacing.md, marginBottom: -spacing.md } });
