import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useInterfaceLang } from '../../hooks/useInterfaceLang';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePlanState } from '../../hooks/usePlanState';
import type { UserProfile } from '../../types/profile';
import { formatDate } from '../../utils/format';
import { SettingsRow } from './SettingsRow';

interface PlanRowProps {
  profile: UserProfile;
  onOpenPaywall: () => void;
}

/** Opens the store's subscription page for an active plan, and the Paywall otherwise. */
export function PlanRow({ profile, onOpenPaywall }: PlanRowProps): ReactNode {
  const { t } = useTranslation();
  const lang = useInterfaceLang();
  const { billing } = useServices();
  const openUrl = useOpenUrl();
  const planState = usePlanState();
  const isActive = planState === 'active';
  const expiresAt = isActive && profile.hasPlanExpiryDate ? profile.planExpiresAt : null;

  return (
    <SettingsRow
      icon="ribbon-outline"
      label={t('settings.plan.label')}
      value={
        expiresAt
          ? t('settings.plan.activeUntil', { date: formatDate(expiresAt, lang) })
          : t(`settings.plan.${planState}`)
      }
      onPress={isActive ? () => openUrl(billing.managementUrl) : onOpenPaywall}
    />
  );
}
