// Step 2 of an import: the open questions, and who will be added, is there already or is rejected.
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Chip, ChipRow, Notice, PagedList, ProgressBar, Row, Screen, Text } from '..';
import { useFormat } from '../../hooks/useFormat';
import { translateError } from '../../i18n/translateError';
import ReviewItem from './ReviewItem';
import ReviewSettings from './ReviewSettings';
import StepHeading from './StepHeading';

const RETRYABLE_REASONS = ['offline', 'rate_limited', 'unexpected'];

export default function ReviewStep({ fileName, draft, onBack, onContinue }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [selectedGroup, setSelectedGroup] = useState(null);
  const [scrollTarget, setScrollTarget] = useState(null);
  const listRef = useRef(null);
  const { review, failure, answers, decisions, updateChoices } = draft;

  const groups = review?.groups ?? {};
  const filledGroups = Object.keys(groups).filter((name) => groups[name].length > 0);
  const group = filledGroups.includes(selectedGroup) ? selectedGroup : filledGroups[0];
  const namesakeRows = (groups.namesakes ?? []).map(({ record }) => record.row);
  const undecidedCount = namesakeRows.filter((row) => !decisions[row]).length;
  const hasOpenQuestion = review?.questions.some(({ type }) => !answers[type]);

  // The list can scroll to a row only after it has rendered the row's group.
  useEffect(() => {
    if (scrollTarget) listRef.current.scrollToIndex({ ...scrollTarget, viewPosition: 0.5, animated: true });
  }, [scrollTarget]);

  function showUndecidedNamesake() {
    setSelectedGroup('namesakes');
    setScrollTarget({ index: namesakeRows.findIndex((row) => !decisions[row]) });
  }

  function decideRows(rows, decision) {
    setSelectedGroup('namesakes');
    updateChoices({ decisions: { ...decisions, ...Object.fromEntries(rows.map((row) => [row, decision])) } });
  }

  function getForwardAction() {
    if (!review) return { label: t('common.continue'), isDisabled: true };
    if (hasOpenQuestion) return { label: t('imports.review.answerFirst'), isDisabled: true };
    if (undecidedCount > 0) {
      return {
        label: t('imports.review.decideNames', { count: undecidedCount }),
        onPress: showUndecidedNamesake,
      };
    }
    if (groups.added.length === 0) return { label: t('imports.review.nobodyNew'), isDisabled: true };
    return { label: t('common.continue'), onPress: onContinue };
  }

  const header = (
    <>
      <StepHeading
        step={2}
        title={t('imports.review.title')}
        message={fileName ?? t('imports.pastedCells')}
      />
      {failure && (
        <Notice
          message={translateError(t, failure.error)}
          action={
            RETRYABLE_REASONS.includes(failure.error.reason) && {
              label: t('common.retry'),
              onPress: failure.retry,
            }
          }
        />
      )}
      <ReviewSettings draft={draft} />
      {!review && !failure && (
        <Card>
          <Text tone="secondary">{t('imports.review.checking')}</Text>
          <ProgressBar value={draft.progress} label={t('imports.review.checking')} />
        </Card>
      )}
      <ChipRow isWrapping>
        {filledGroups.map((name) => (
          <Chip
            key={name}
            label={t(`imports.review.groups.${name}`, { total: formatNumber(groups[name].length) })}
            isSelected={name === group}
            onPress={() => setSelectedGroup(name)}
          />
        ))}
      </ChipRow>
      {group && group !== 'added' && (
        <Text variant="caption" tone="secondary">
          {t(`imports.review.groupHints.${group}`)}
        </Text>
      )}
      {group === 'namesakes' && namesakeRows.length > 1 && (
        <Row>
          <Button
            label={t('imports.review.allSame')}
            variant="grey"
            size="small"
            isFlexible
            onPress={() => decideRows(namesakeRows, 'same')}
          />
          <Button
            label={t('imports.review.allDifferent')}
            variant="grey"
            size="small"
            isFlexible
            onPress={() => decideRows(namesakeRows, 'distinct')}
          />
        </Row>
      )}
    </>
  );

  return (
    <Screen
      title={t('imports.title')}
      onBack={onBack}
      isScrollable={false}
      footer={<Button size="large" {...getForwardAction()} />}
    >
      <PagedList
        ref={listRef}
        query={{ status: 'ready', data: groups[group] }}
        header={header}
        getItemType={(item) => item.group}
        renderItem={({ item }) => <ReviewItem item={item} draft={draft} onDecide={decideRows} />}
        isGrouped
      />
    </Screen>
  );
}
