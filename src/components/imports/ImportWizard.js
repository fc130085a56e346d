// Steps 2 and 3 of an import, which share one draft.
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '..';
import { useImportDraft } from '../../hooks/useImportDraft';
import ConfirmStep from './ConfirmStep';
import ReviewStep from './ReviewStep';

export default function ImportWizard({ source, onCancel, onStarted }) {
  const { t } = useTranslation();
  const draft = useImportDraft(source.sheets);
  const [isConfirming, setIsConfirming] = useState(false);

  async function goBack() {
    if (isConfirming) return setIsConfirming(false);
    const isDiscarded = await askConfirmation({
      title: t('imports.discard.title'),
      message: t('imports.discard.message'),
      confirmLabel: t('imports.discard.confirm'),
      isDestructive: true,
    });
    if (isDiscarded) onCancel();
  }

  usePreventRemove(true, goBack);

  return isConfirming && draft.review ? (
    <ConfirmStep fileName={source.fileName} draft={draft} onBack={goBack} onStarted={onStarted} />
  ) : (
    <ReviewStep
      fileName={source.fileName}
      draft={draft}
      onBack={goBack}
      onContinue={() => setIsConfirming(true)}
    />
  );
}
