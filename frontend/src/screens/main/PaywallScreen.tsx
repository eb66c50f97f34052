import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { BrandMark } from '../../components/common/BrandMark';
import { OverlayHeading } from '../../components/common/OverlayHeading';
import { SheetPanel } from '../../components/common/SheetPanel';
import { PlanBenefits } from '../../components/paywall/PlanBenefits';
import { PurchaseControls } from '../../components/paywall/PurchaseControls';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { usePlanPurchase } from '../../hooks/usePlanPurchase';
import { usePlanState } from '../../hooks/usePlanState';
import type { RootScreenProps } from '../../navigation/types';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useToast();
  const purchase = usePlanPurchase();
  const planState = usePlanState();
  const [initialPlanState] = useState(planState);

  const handleActivation = useEffectEvent(() => {
    device.playHaptic('success');
    if (navigation.isFocused() && route.params.returnsToNewMeeting) {
      // A toast would cover that sheet's title, so the sheet confirms the plan itself.
      navigation.replace('NewMeeting', { isPlanNew: true });
      return;
    }
    showToast(t('paywall.reason.active'));
    if (navigation.isFocused()) navigation.goBack();
  });

  // A purchase, a restore and a pending purchase that is approved later all end here.
  useEffect(() => {
    if (planState === 'active') handleActivation();
  }, [planState]);

  return (
    <SheetPanel
      title={<BrandMark size={48} />}
      onClose={navigation.goBack}
      footer={<PurchaseControls purchase={purchase} />}
    >
      <View>
        <OverlayHeading>{t('paywall.title')}</OverlayHeading>
        <AppText color="textSecondary">{t(`paywall.reason.${initialPlanState}`)}</AppText>
      </View>
      <PlanBenefits />
    </SheetPanel>
  );
}
