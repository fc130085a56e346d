// Replaces children that failed to render with a message and a retry button.
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState } from './index';

export default function CrashBoundary({ children }) {
  const { t } = useTranslation();
  const renderFallback = ({ resetErrorBoundary }) => (
    <Column isFlexible justify="center">
      <EmptyState
        icon="warning-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Column>
  );
  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}
