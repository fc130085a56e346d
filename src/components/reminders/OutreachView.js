// One outreach with its deliveries: a screen on phones, and the detail pane on wide screens.
import { useTranslation } from 'react-i18next';
import { askConfirmation, Button, IconButton, Notice, QueryState, Screen } from '..';
import { getOutreachState, MAX_RECIPIENT_COUNT } from '../../../functions/domain/reminders/outreach';
import { useAction } from '../../hooks/useAction';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { getOutreachQuery } from '../../services/backend/reminders';
import DeliveryList from './DeliveryList';
import OutreachCard from './OutreachCard';

export default function OutreachView({ outreachId }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const query = useLiveDocument(getOutreachQuery(outreachId));
  const cancelAction = useAction('cancelOutreach');
  const outreach = query.data;
  const state = outreach && getOutreachState(outreach);
  const hasStarted = Boolean(outreach) && outreach.status !== 'scheduled' && !outreach.failureReason;

  async function cancelOutreach() {
    const isConfirmed = await askConfirmation({
      title: t('reminders.outreach.cancelTitle'),
      message: t('reminders.outreach.cancelMessage'),
      confirmLabel: t('reminders.outreach.cancel'),
      cancelLabel: t('reminders.outreach.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelAction.run({ gymId: outreach.gymId, outreachId });
  }

  function renderUnsent({ failureReason, recipientCount }) {
    const values = { count: recipientCount, max: MAX_RECIPIENT_COUNT };
    return (
      <>
        <OutreachCard outreach={outreach} />
        <Notice
          tone={state === 'failed' ? 'danger' : 'info'}
          message={t(`reminders.outreach.notes.${failureReason ?? state}`, values)}
        />
        <Notice message={cancelAction.errorMessage} />
        {state === 'scheduled' && (
          <Button
            variant="grey"
            label={t('reminders.outreach.cancel')}
            isBusy={cancelAction.isBusy}
            onPress={cancelOutreach}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('reminders.outreach.title')}
      isScrollable={!hasStarted}
      actions={
        outreach && (
          <IconButton
            icon="copy-outline"
            label={t('reminders.outreach.copy')}
            onPress={() => openScreen('OutreachEditor', { sourceId: outreachId })}
          />
        )
      }
    >
      {hasStarted ? (
        <DeliveryList
          outreachId={outreachId}
          counts={outreach}
          header={<OutreachCard outreach={outreach} />}
          empty={{ icon: 'people-outline', title: t('reminders.outreach.noRecipients') }}
        />
      ) : (
        <QueryState query={query} empty={{ icon: 'megaphone-outline', message: t('errors.not_found') }}>
          {renderUnsent}
        </QueryState>
      )}
    </Screen>
  );
}
