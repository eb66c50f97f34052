import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { PlanOffer } from '../../types/services';
import { AppText } from '../common/AppText';
import { Spinner } from '../common/Spinner';
import { TextGroup } from '../common/TextGroup';

/** Keeps the card short enough to stay pinned above Subscribe. */
const MAX_FONT_SCALE = 1.5;

/** `offer` is null while the store is asked for the price. */
export function OfferCard({ offer }: { offer: PlanOffer | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <TextGroup style={styles.card}>
      <View style={styles.row}>
        <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} weight="semibold">
          {t('paywall.planName')}
        </AppText>
        {offer ? (
          <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="label" color="textSecondary">
            <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="heading" weight="bold">
              {offer.price}
            </AppText>
            {` ${t(`paywall.period.${offer.period}`)}`}
          </AppText>
        ) : (
          <Spinner />
        )}
      </View>
      <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="label" color="textSecondary">
        {t(offer ? 'paywall.renewal' : 'paywall.loadingPrice')}
      </AppText>
    </TextGroup>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderWidth: 2,
      borderColor: colors.primary,
      borderRadius: radii.card,
      backgroundColor: colors.chip,
    },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      minHeight: 26,
      columnGap: spacing.md,
    },
  });
