// How the file is read: its sheet, columns and plans, and the questions that its values leave open.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DateField, ListRow, Notice, RowGroup, SelectSheet, Text } from '..';
import { hasNameColumn } from '../../utils/importReader/layout';
import ColumnsSheet from './ColumnsSheet';
import PlansSheet from './PlansSheet';
import QuestionCard from './QuestionCard';

const MAX_COLUMN_HINT_LINES = 4;

export default function ReviewSettings({ draft }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const { sheets, sheetIndex, layout, answers, updateChoices } = draft;
  // These controls start a new reading, so they keep showing the last one until it is replaced.
  const [review, setReview] = useState(draft.review);
  if (draft.review && draft.review !== review) setReview(draft.review);

  const { filePlans = [], questions = [], groups } = review ?? {};
  const newPlanCount = filePlans.filter(({ plan }) => !plan).length;
  const openEndedCount = groups?.added.filter(({ record }) => record.hasOpenEndedTerm).length;
  const columnsAction = { label: t('imports.review.checkColumns'), onPress: () => setOpenSheet('columns') };
  const closeSheet = () => setOpenSheet(null);

  function describeColumns({ columns }) {
    const used = columns.filter(({ field }) => field).length;
    const countText = t('imports.review.columnsHint', { used, total: columns.length });
    const ignoredHeaders = columns
      .filter(({ field, header }) => header && !field)
      .map(({ header }) => header);
    if (ignoredHeaders.length === 0) return countText;
    return `${countText}\n${t('imports.review.columnsIgnored', { headers: ignoredHeaders.join(' · ') })}`;
  }

  return (
    <>
      {hasNameColumn(layout) ? (
        <Notice
          tone="info"
          message={layout.isInferred && t('imports.review.columnsInferred')}
          action={columnsAction}
        />
      ) : (
        <Notice
          tone="warning"
          title={t('imports.questions.nameColumn.title')}
          message={t('imports.questions.nameColumn.hint')}
          action={columnsAction}
        />
      )}
      {questions
        .filter(({ type }) => type !== 'nameColumn')
        .map((question) => (
          <QuestionCard
            key={question.type}
            question={question}
            answer={answers[question.type]}
            onAnswer={(answer) => updateChoices({ answers: { ...answers, [question.type]: answer } })}
          />
        ))}
      <RowGroup>
        {sheets.length > 1 && (
          <ListRow
            icon="albums"
            tone="info"
            title={t('imports.review.sheet')}
            hint={sheets[sheetIndex].name}
            onPress={() => setOpenSheet('sheets')}
          />
        )}
        <ListRow
          icon="grid"
          title={t('imports.review.columns')}
          hint={describeColumns(layout)}
          maxLines={MAX_COLUMN_HINT_LINES}
          onPress={columnsAction.onPress}
        />
        {filePlans.length > 0 && (
          <ListRow
            icon="pricetags"
            tone={newPlanCount > 0 ? 'warning' : 'success'}
            title={t('imports.review.plans')}
            hint={
              newPlanCount > 0
                ? t('imports.review.plansNew', { count: newPlanCount })
                : t('imports.review.plansMatched')
            }
            onPress={() => setOpenSheet('plans')}
          />
        )}
      </RowGroup>
      {openEndedCount > 0 && (
        <Card>
          <Text variant="bodyStrong">{t('imports.review.openEnded', { count: openEndedCount })}</Text>
          <DateField
            label={t('imports.review.openEndedLabel')}
            hint={t('imports.review.openEndedHint')}
            value={draft.defaultEndDate}
            minDate={draft.today}
            isClearable
            onChange={(defaultEndDate) => updateChoices({ defaultEndDate })}
          />
        </Card>
      )}
      <SelectSheet
        isVisible={openSheet === 'sheets'}
        title={t('imports.review.sheet')}
        options={sheets.map(({ name }, index) => ({ value: index, label: name }))}
        value={sheetIndex}
        onChange={draft.selectSheet}
        onClose={closeSheet}
      />
      {openSheet === 'columns' && (
        <ColumnsSheet
          rows={draft.rows}
          initialLayout={layout}
          onSave={(savedLayout) => updateChoices({ layout: savedLayout, decisions: {} })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'plans' && <PlansSheet draft={draft} filePlans={filePlans} onClose={closeSheet} />}
    </>
  );
}
