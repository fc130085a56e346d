// Renders `children` once `query` has data, and its loading, empty, error or offline state until then.
import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';
import SkeletonList from './SkeletonList';

const FAILURE_ICONS = { error: 'alert-circle-outline', offline: 'cloud-offline-outline' };

/** `empty` holds EmptyState props. `children` is a node or a function of the data. */
export default function QueryState({ query, empty, skeleton = <SkeletonList />, children }) {
  const { t } = useTranslation();
  const { status, data, retry } = query;

  if (status === 'loading') return skeleton;
  if (status === 'empty') return empty ? <EmptyState {...empty} /> : null;
  if (status === 'ready') return typeof children === 'function' ? children(data) : children;
  return (
    <EmptyState
      icon={FAILURE_ICONS[status]}
      tone="neutral"
      title={t(`kit.${status}.title`)}
      message={t(`kit.${status}.message`)}
      action={{ label: t('kit.retry'), variant: 'grey', onPress: () => retry() }}
    />
  );
}
