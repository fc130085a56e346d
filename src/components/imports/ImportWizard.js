// Steps 2 and 3 of an import, which share one draft.
import { useState } from 'react';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useImportDraft } from '../../hooks/useImportDraft';
import ConfirmStep from './ConfirmStep';
import ReviewStep from './ReviewStep';

export default function ImportWizard({ source, onCancel, onStarted }) {
  const draft = useImportDraft(source.sheets);
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmDiscard = useConfirmDiscard();
  useDiscardGuard(true);

  async function goBack() {
    if (isConfirming) setIsConfirming(false);
    else if (await confirmDiscard()) onCancel();
  }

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
