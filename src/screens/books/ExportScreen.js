// Saves the gym's data as CSV files. `filter` and `tag` are those of the customer list that opened it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EXPORT_KINDS } from '../../../functions/domain/books/exports';
import { CUSTOMER_FILTERS } from '../../../functions/domain/customers/listOptions';
import { assertReason } from '../../../functions/domain/ReasonError';
import { Icon, ListRow, Notice, RowGroup, Screen, showToast, Text } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useCsvOptions } from '../../hooks/useCsvOptions';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { usePalette } from '../../hooks/useTheme';
import { fetchExportRows } from '../../services/backend/books';
import { saveTextFile } from '../../services/device/files';
import { buildExportCsv } from '../../utils/buildExportCsv';

const KIND_TILES = {
  customers: { icon: 'people', tone: 'accent' },
  memberships: { icon: 'id-card', tone: 'info' },
  transactions: { icon: 'receipt', tone: 'success' },
  visits: { icon: 'enter', tone: 'warning' },
};

export default function ExportScreen({ route }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const palette = usePalette();
  const gym = useOwnerGym();
  const today = useToday(gym.timeZone);
  const isOnline = useIsOnline();
  const csvOptions = useCsvOptions();
  const [progress, setProgress] = useState(null);
  const tag = route.params?.tag ?? null;
  const filter = CUSTOMER_FILTERS.find((name) => name === route.params?.filter) ?? 'all';

  const exportAction = useAction(async (backend, { kind }) => {
    const reportProgress = (rowCount) => setProgress({ kind, rowCount });
    reportProgress(0);
    const rows = await fetchExportRows(backend, { gymId: gym.id, kind, filter, tag }, reportProgress);
    assertReason(rows.length > 0, 'nothing_to_export');
    await saveTextFile(`gymnook-${kind}-${today}.csv`, buildExportCsv(kind, rows, csvOptions), 'csv');
    showToast(t('books.export.done', { count: rows.length, total: formatNumber(rows.length) }));
  });
  const busyKind = exportAction.isBusy ? progress?.kind : null;

  function describeKind(kind) {
    if (kind === busyKind)
      return t('books.export.progress', { count: progress.rowCount, total: formatNumber(progress.rowCount) });
    if (kind === 'customers' && tag) return t('books.export.taggedHint', { tag });
    if (kind === 'customers' && filter !== 'all')
      return t('books.export.filteredHint', { filter: t(`books.export.statuses.${filter}`) });
    return t(`books.export.hints.${kind}`);
  }

  return (
    <Screen title={t('books.export.title')}>
      <Text variant="title" isHeading>
        {t('books.export.heading')}
      </Text>
      <Text tone="secondary">{t('books.export.message')}</Text>
      <Notice message={exportAction.errorMessage} />
      <RowGroup>
        {EXPORT_KINDS.map((kind) => (
          <ListRow
            key={kind}
            {...KIND_TILES[kind]}
            title={t(`books.export.kinds.${kind}`)}
            hint={describeKind(kind)}
            trailing={
              kind === busyKind ? (
                <ActivityIndicator aria-hidden color={palette.accentText} />
              ) : (
                <Icon name="download-outline" size={22} tone="accent" />
              )
            }
            isDisabled={!isOnline || exportAction.isBusy}
            onPress={() => exportAction.run({ kind })}
          />
        ))}
      </RowGroup>
      <Notice tone="info" icon="lock-closed" message={t('books.export.privacy')} />
    </Screen>
  );
}
