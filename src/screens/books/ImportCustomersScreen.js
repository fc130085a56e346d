// Imports customers in three steps: choose, review, confirm.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import ChooseStep from '../../components/imports/ChooseStep';
import ImportProgress from '../../components/imports/ImportProgress';
import ImportWizard from '../../components/imports/ImportWizard';

export default function ImportCustomersScreen() {
  const { t } = useTranslation();
  const [source, setSource] = useState(null);
  const [importId, setImportId] = useState(null);

  function handleStarted(startedImportId) {
    if (!startedImportId) showToast(t('imports.review.nobodyNew'), { tone: 'info' });
    setSource(null);
    setImportId(startedImportId);
  }

  if (importId) return <ImportProgress importId={importId} onBack={() => setImportId(null)} />;
  if (source)
    return <ImportWizard source={source} onCancel={() => setSource(null)} onStarted={handleStarted} />;
  return <ChooseStep onChoose={setSource} onOpenImport={setImportId} />;
}
