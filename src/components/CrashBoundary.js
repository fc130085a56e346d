// Replaces children that failed to render with a message and a retry button. `onBack` adds a way out.
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState } from './index';

export default function CrashBoundary({ children, onBack }) {
  const { t } = useTranslation();
  const renderFallback = ({ resetErrorBoundary }) => (
    <Column isFlexible justify="center">
      <EmptyState
        icon="warning-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        secondaryAction={onBack && { label: t('common.back'), onPress: onBack }}
      />
    </Column>
  );
  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}
