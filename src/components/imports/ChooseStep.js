// Step 1 of an import: a file or pasted cells, above the gym's earlier imports.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Badge, ListRow, Notice, PagedList, RowGroup, Screen, SectionHeader } from '..';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '../../../functions/domain/imports/limits';
import { useCsvOptions } from '../../hooks/useCsvOptions';
import { useFormat } from '../../hooks/useFormat';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { usePalette } from '../../hooks/useTheme';
import { translateError } from '../../i18n/translateError';
import { convertError } from '../../services/backend/convertError';
import { getImportListQuery } from '../../services/backend/imports';
import { saveTextFile } from '../../services/device/files';
import { pickFile } from '../../services/device/pickFile';
import { buildCsv } from '../../utils/buildExportCsv';
import { IMPORT_FIELDS } from '../../utils/importReader/columns';
import { assertImportSize, readFileSheets } from '../../utils/importReader/readSheets';
import PasteSheet from './PasteSheet';
import StepHeading from './StepHeading';

const TEMPLATE_FILE_NAME = 'gymnook-import-template.csv';
const TEMPLATE_FIELDS = IMPORT_FIELDS.filter(
  (field) => !['firstName', 'middleName', 'lastName', 'membershipStatus'].includes(field),
);
const STATUS_TONES = { running: 'info', completed: 'success', undoing: 'warning', undone: 'neutral' };

export default function ChooseStep({ onChoose, onOpenImport }) {
  const { t } = useTranslation();
  const { formatNumber, formatDateTime } = useFormat();
  const palette = usePalette();
  const gym = useOwnerGym();
  const csvOptions = useCsvOptions();
  const imports = useLiveList(getImportListQuery(gym.id));
  const [isPasting, setIsPasting] = useState(false);
  const [isReading, setIsReading] = useState(false);
  const [error, setError] = useState(null);

  function showError(failure) {
    setIsReading(false);
    setError(convertError(failure));
  }

  async function chooseFile() {
    const file = await pickFile();
    if (!file) return;
    assertImportSize(file.size);
    setError(null);
    setIsReading(true);
    onChoose({ fileName: file.name, sheets: await readFileSheets(await file.readBytes()) });
  }

  function renderImport({ item }) {
    return (
      <ListRow
        title={item.fileName ?? t('imports.pastedCells')}
        hint={t('imports.history.hint', {
          date: formatDateTime(item.createdAt, gym.timeZone, 'dayMonth'),
          count: item.totalCount,
          total: formatNumber(item.totalCount),
        })}
        trailing={
          <Badge label={t(`imports.history.statuses.${item.status}`)} tone={STATUS_TONES[item.status]} />
        }
        isUserText
        onPress={() => onOpenImport(item.id)}
      />
    );
  }

  const limits = { rows: formatNumber(MAX_IMPORT_ROWS), megabytes: MAX_IMPORT_MEGABYTES };
  const header = (
    <>
      <StepHeading step={1} title={t('imports.choose.title')} message={t('imports.choose.message')} />
      <Notice message={translateError(t, error)} />
      <RowGroup>
        <ListRow
          icon="document-text"
          title={t('imports.choose.file')}
          hint={isReading ? t('imports.choose.reading') : t('imports.choose.fileHint', limits)}
          trailing={isReading && <ActivityIndicator aria-hidden color={palette.accentText} />}
          isDisabled={isReading}
          onPress={() => chooseFile().catch(showError)}
        />
        <ListRow
          icon="clipboard"
          tone="info"
          title={t('imports.choose.paste')}
          hint={t('imports.choose.pasteHint')}
          onPress={() => setIsPasting(true)}
        />
        <ListRow
          icon="grid"
          tone="success"
          title={t('imports.choose.template')}
          hint={t('imports.choose.templateHint')}
          onPress={() =>
            saveTextFile(TEMPLATE_FILE_NAME, buildCsv(TEMPLATE_FIELDS, [], csvOptions), 'csv').catch(
              showError,
            )
          }
        />
      </RowGroup>
      {imports.status !== 'empty' && <SectionHeader title={t('imports.history.title')} />}
    </>
  );

  return (
    <Screen title={t('imports.title')} isScrollable={false}>
      <PagedList query={imports} header={header} renderItem={renderImport} isGrouped />
      {isPasting && (
        <PasteSheet
          onRead={(sheets) => onChoose({ fileName: null, sheets })}
          onClose={() => setIsPasting(false)}
        />
      )}
    </Screen>
  );
}
