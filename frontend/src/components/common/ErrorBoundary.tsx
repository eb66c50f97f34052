import type { ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Screen } from './Screen';
import { StatusView } from './StatusView';

/** Contains a rendering fault. A recording runs in the store, outside the component tree. */
export function ErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ReactErrorBoundary FallbackComponent={FaultView}>{children}</ReactErrorBoundary>;
}

function FaultView({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusView
        icon="construct-outline"
        tone="warning"
        title={t('common.fault.title')}
        message={t('common.fault.message')}
        action={{ label: t('common.fault.reload'), icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
