// A started import: its progress, its result and its undo. Opening an unfinished one resumes it.
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation, Button, Column, IconTile, Notice, ProgressBar, QueryState, Screen, Text } from '..';
import { countProcessedRecords, isImportActive } from '../../../functions/domain/imports/status';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { finishImport, getImportQuery } from '../../services/backend/imports';

const STATUS_TILES = {
  running: { icon: 'cloud-upload', tone: 'accent' },
  completed: { icon: 'checkmark-circle', tone: 'success' },
  undoing: { icon: 'arrow-undo', tone: 'warning' },
  undone: { icon: 'arrow-undo', tone: 'neutral' },
};

export default function ImportProgress({ importId, onBack }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const openScreen = useOpenScreen();
  const isOnline = useIsOnline();
  const input = { gymId: useOwnerGym().id, importId };
  const query = useLiveDocument(getImportQuery(importId));
  const finish = useAction(finishImport);
  const undo = useAction('undoImport');
  const importRun = query.data;
  const isActive = Boolean(importRun) && isImportActive(importRun);

  const resumeImport = useEffectEvent(() => finish.run(input));
  useEffect(() => {
    if (isActive && isOnline) resumeImport();
  }, [isActive, isOnline]);

  async function confirmUndo() {
    const isConfirmed = await askConfirmation({
      title: t('imports.undo.title'),
      message: t('imports.undo.message'),
      confirmLabel: t('imports.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) undo.run(input);
  }

  function renderStatus({ status, totalCount, addedCount, removedCount, keptCount }) {
    const doneCount = countProcessedRecords(importRun);
    const getCountValues = (count) => ({ count, total: formatNumber(count) });
    const title = t(`imports.progress.${status}`, getCountValues(addedCount));
    const messages = [
      isActive && t('imports.progress.canLeave'),
      status === 'completed' && t('imports.progress.completedHint'),
      status === 'undone' && t('imports.progress.removed', getCountValues(removedCount)),
      status === 'undone' && keptCount > 0 && t('imports.progress.kept', getCountValues(keptCount)),
    ];
    return (
      <Column justify="center" isFlexible>
        <Column gap="md" align="center">
          <IconTile {...STATUS_TILES[status]} size={80} />
          <Text variant="title" align="center" isHeading aria-live="polite">
            {title}
          </Text>
        </Column>
        {isActive && (
          <>
            <ProgressBar value={doneCount / totalCount} label={title} />
            <Text variant="bodyStrong" align="center">
              {t('imports.progress.count', {
                done: formatNumber(doneCount),
                total: formatNumber(totalCount),
              })}
            </Text>
          </>
        )}
        {messages.filter(Boolean).map((message) => (
          <Text key={message} tone="secondary" align="center">
            {message}
          </Text>
        ))}
      </Column>
    );
  }

  const footer = importRun && (
    <>
      <Notice message={undo.errorMessage} />
      {isActive && finish.error && (
        <Notice
          tone="warning"
          title={finish.errorMessage}
          message={t('imports.progress.paused')}
          action={{ label: t('imports.progress.resume'), onPress: () => finish.run(input) }}
        />
      )}
      {importRun.status === 'completed' && (
        <>
          <Button
            label={t('imports.progress.seeCustomers')}
            size="large"
            onPress={() => openScreen('Customers')}
          />
          {importRun.createdPlanIds.length > 0 && (
            <Button
              label={t('imports.progress.seePlans')}
              variant="grey"
              onPress={() => openScreen('Plans', { open: 'archive' })}
            />
          )}
          <Button
            label={t('imports.undo.action')}
            variant="outlined"
            isBusy={undo.isBusy}
            isDisabled={!isOnline}
            onPress={confirmUndo}
          />
        </>
      )}
      {importRun.status === 'undone' && (
        <Button label={t('imports.progress.importAnother')} size="large" onPress={onBack} />
      )}
    </>
  );

  return (
    <Screen title={t('imports.title')} width="narrow" onBack={onBack} footer={footer}>
      <QueryState query={query} empty={{ icon: 'document-outline', message: t('errors.not_found') }}>
        {renderStatus}
      </QueryState>
    </Screen>
  );
}
