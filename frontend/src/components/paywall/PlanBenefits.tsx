import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_DURATION_SEC } from '../../config/live';
import { useLimits } from '../../hooks/useLimits';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { TextGroup } from '../common/TextGroup';

const MEETING_HOURS = MAX_DURATION_SEC / 3600;

/** What the plan includes, with the limits that bound it. */
export function PlanBenefits(): ReactNode {
  const { t } = useTranslation();
  const { limits } = useLimits();

  return (
    <>
      <Benefit
        icon="infinite-outline"
        title={t('paywall.meetings.title')}
        detail={
          limits
            ? t('paywall.meetings.limits', {
                meetingHours: MEETING_HOURS,
                dailyHours: limits.audioHoursPerDay,
              })
            : t('paywall.meetings.limitsUnknown', { meetingHours: MEETING_HOURS })
        }
      />
      <Benefit
        icon="language-outline"
        title={t('paywall.translation.title')}
        detail={t('paywall.translation.languages')}
      />
      <Benefit
        icon="sparkles-outline"
        title={t('paywall.summaries.title')}
        detail={
          limits
            ? t('paywall.summaries.limits', { summaryCount: limits.summariesPerDay })
            : t('paywall.summaries.limitsUnknown')
        }
      />
    </>
  );
}

interface BenefitProps {
  icon: IconName;
  title: string;
  detail: string;
}

function Benefit({ icon, title, detail }: BenefitProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <TextGroup style={styles.benefit}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="label" color="textMuted">
          {detail}
        </AppText>
      </View>
    </TextGroup>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
  });
