// Step 3 of an import: what will be written, and what will not happen.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  DetailRow,
  Divider,
  DoubleTapGuard,
  ListRow,
  RowGroup,
  Screen,
  SubmitButton,
  Text,
} from '..';
import { MAX_FILE_NAME_LENGTH } from '../../../functions/domain/imports/limits';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { buildImportRequest, summarizeImport } from '../../utils/importReader/importRequest';
import StepHeading from './StepHeading';

const ASSURANCE_ICONS = { noRevenue: 'cash', noMessages: 'notifications-off', canUndo: 'arrow-undo' };

export default function ConfirmStep({ fileName, draft, onBack, onStarted }) {
  const { t } = useTranslation();
  const { formatNumber, formatMoney } = useFormat();
  const gym = useOwnerGym();
  const isOnline = useIsOnline();
  const startImport = useAction('startImport');
  const { review, decisions } = draft;
  const request = useMemo(() => buildImportRequest(review, decisions), [review, decisions]);
  const summary = useMemo(() => summarizeImport(request, review.matches), [request, review]);

  const customerCount = { count: summary.customerCount, total: formatNumber(summary.customerCount) };
  const counts = {
    memberships: summary.membershipCount,
    newPlans: summary.newPlanCount,
    consents: summary.consentCount,
    existing: review.records.length - summary.customerCount,
    rejected: review.rejected.length,
  };

  async function submitImport() {
    const { ok, data } = await startImport.run({
      ...request,
      gymId: gym.id,
      fileName: fileName && fileName.slice(0, MAX_FILE_NAME_LENGTH),
    });
    if (ok) onStarted(data.importId);
  }

  const footer = (
    <>
      <SubmitButton
        action={startImport}
        label={t('imports.confirm.submit', customerCount)}
        isDisabled={!isOnline}
        onPress={submitImport}
      />
      <DoubleTapGuard />
    </>
  );

  return (
    <Screen title={t('imports.title')} onBack={onBack} footer={footer}>
      <StepHeading
        step={3}
        title={t('imports.confirm.title')}
        message={fileName ?? t('imports.pastedCells')}
      />
      <Card gap="sm">
        <Column gap={0}>
          <Text variant="display" tone="accent">
            {customerCount.total}
          </Text>
          <Text tone="secondary">{t('imports.confirm.customers', customerCount)}</Text>
        </Column>
        <Divider />
        {Object.entries(counts)
          .filter(([name, count]) => count > 0 || name === 'memberships')
          .map(([name, count]) => (
            <DetailRow key={name} label={t(`imports.confirm.${name}`)} value={formatNumber(count)} />
          ))}
        {summary.owedMinor > 0 && (
          <DetailRow label={t('imports.confirm.owed')} value={formatMoney(summary.owedMinor, gym.currency)} />
        )}
      </Card>
      <RowGroup>
        {Object.entries(ASSURANCE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            tone="success"
            title={t(`imports.confirm.${name}`)}
            hint={t(`imports.confirm.${name}Hint`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
