import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Button } from './Button';

/** A row of text buttons: `children`, then the terms and the privacy policy. */
export function LegalLinks({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { legalLinks } = useServices();
  const openUrl = useOpenUrl();

  return (
    <View style={styles.row}>
      {children}
      <Button
        variant="text"
        size="small"
        label={t('common.terms')}
        onPress={() => openUrl(legalLinks.termsUrl)}
      />
      <Button
        variant="text"
        size="small"
        label={t('common.privacy')}
        onPress={() => openUrl(legalLinks.privacyUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -16,
  },
});
