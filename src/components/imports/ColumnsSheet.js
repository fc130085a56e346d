// Lets the owner correct which field each column holds.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Checkbox, SelectField, Sheet } from '..';
import { SPACING } from '../../constants/theme';
import { assignColumn, IMPORT_FIELDS } from '../../utils/importReader/columns';
import {
  createLayout,
  findFirstRowIndex,
  findHeaderRow,
  listSampleValues,
} from '../../utils/importReader/layout';

const IGNORED = 'ignored';
const SAMPLE_VALUE_COUNT = 2;
const MAX_SAMPLE_LENGTH = 80;

export default function ColumnsSheet({ rows, initialLayout, onSave, onClose }) {
  const { t } = useTranslation();
  const [layout, setLayout] = useState(initialLayout);
  const options = [
    { value: IGNORED, label: t('imports.columns.ignored') },
    ...IMPORT_FIELDS.map((field) => ({ value: field, label: t(`imports.fields.${field}`) })),
  ];

  function toggleHeader(hasHeader) {
    const headerIndex = Math.max(findHeaderRow(rows).index, findFirstRowIndex(rows));
    setLayout(createLayout(rows, hasHeader ? headerIndex : -1));
  }

  function assignField(columnIndex, value) {
    setLayout({
      ...layout,
      columns: assignColumn(layout.columns, columnIndex, value === IGNORED ? null : value),
    });
  }

  function describeValues(columnIndex) {
    const values = [...new Set(listSampleValues(rows, layout.headerIndex, columnIndex))];
    return (
      values.slice(0, SAMPLE_VALUE_COUNT).join(' · ').slice(0, MAX_SAMPLE_LENGTH) ||
      t('imports.columns.empty')
    );
  }

  function saveLayout() {
    onSave({ ...layout, isInferred: false });
    onClose();
  }

  return (
    <Sheet
      title={t('imports.review.columns')}
      isDirty={layout !== initialLayout}
      onClose={onClose}
      footer={<Button label={t('common.done')} size="large" onPress={saveLayout} />}
    >
      <Checkbox
        label={t('imports.columns.hasHeader')}
        value={layout.headerIndex >= 0}
        onChange={toggleHeader}
      />
      {layout.columns.map(({ index, header, field }) => (
        <SelectField
          key={index}
          label={header || t('imports.columns.unnamed', { number: index + 1 })}
          hint={describeValues(index)}
          options={options}
          style={{ marginBottom: SPACING.sm }}
          value={field ?? IGNORED}
          onChange={(value) => assignField(index, value)}
        />
      ))}
    </Sheet>
  );
}
