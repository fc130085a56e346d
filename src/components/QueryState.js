// Renders `children` once `query` has data, and its loading, empty, error or offline state until then.
import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';
import Notice from './Notice';
import SkeletonList from './SkeletonList';

const FAILURE_ICONS = { error: 'alert-circle-outline', offline: 'cloud-offline-outline' };

/**
 * `empty` holds EmptyState props. `children` is a node or a function of the data.
 * `isInline` shows a failure as a notice, for a query that fills only one section of a screen.
 */
export default function QueryState({
  query,
  empty,
  skeleton = <SkeletonList />,
  isInline = false,
  children,
}) {
  const { t } = useTranslation();
  const { status, data, retry } = query;

  if (status === 'loading') return skeleton;
  if (status === 'empty') return empty ? <EmptyState {...empty} /> : null;
  if (status === 'ready') return typeof children === 'function' ? children(data) : children;

  const failure = {
    icon: FAILURE_ICONS[status],
    tone: 'neutral',
    title: t(`kit.${status}.title`),
    message: t(`kit.${status}.message`),
  };
  const retryAction = { label: t('common.retry'), onPress: () => retry() };
  if (isInline) return <Notice {...failure} action={retryAction} />;
  return <EmptyState {...failure} action={{ ...retryAction, variant: 'grey' }} />;
}
