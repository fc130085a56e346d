// Starts from `audienceType` and `days`, or from a copy of the outreach `sourceId`.
import { useTranslation } from 'react-i18next';
import { Screen, SkeletonList } from '../../components';
import OutreachForm from '../../components/reminders/OutreachForm';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { getOutreachQuery } from '../../services/backend/reminders';

export default function OutreachEditorScreen({ route }) {
  const { t } = useTranslation();
  const { sourceId, audienceType, days } = route.params ?? {};
  const source = useLiveDocument(sourceId ? getOutreachQuery(sourceId) : null);

  if (source.status === 'loading') {
    return (
      <Screen title={t('reminders.editor.title')}>
        <SkeletonList />
      </Screen>
    );
  }
  return <OutreachForm initial={source.data ?? { audience: { type: audienceType, days } }} />;
}
