// Explains why the customer list is changing while an import or its undo is running.
import { useTranslation } from 'react-i18next';
import { Notice } from '..';
import { countProcessedRecords, isImportActive } from '../../../functions/domain/imports/status';
import { useFormat } from '../../hooks/useFormat';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getLatestImportQuery } from '../../services/backend/imports';

export default function ActiveImportNotice() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [importRun] = useLiveList(getLatestImportQuery(useOwnerGym().id)).data;
  if (!importRun || !isImportActive(importRun)) return null;

  return (
    <Notice
      tone="info"
      icon="cloud-upload-outline"
      title={t(`imports.progress.${importRun.status}`)}
      message={t('imports.progress.count', {
        done: formatNumber(countProcessedRecords(importRun)),
        total: formatNumber(importRun.totalCount),
      })}
    />
  );
}
