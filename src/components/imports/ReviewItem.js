// One entry of the import review: a person, a flagged value or a rejected row.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Column, ListRow, Row, SegmentedControl, Text } from '..';
import { formatPhone } from '../../../functions/domain/phone';
import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { usePalette } from '../../hooks/useTheme';

const MAX_PROBLEM_LINES = 6;

export default function ReviewItem({ item, draft, onDecide }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const palette = usePalette();
  const { countryCode, currency } = useOwnerGym();
  const { group, record, match, warning, rejection } = item;

  if (rejection) {
    const hint = t(`imports.rejections.${rejection.reason}`, rejection);
    return (
      <ListRow
        icon="close-circle"
        tone="danger"
        title={t('imports.row', rejection)}
        hint={hint}
        maxLines={MAX_PROBLEM_LINES}
      />
    );
  }
  if (warning) {
    const title = t('imports.rowWithName', { row: warning.row, name: record.name });
    return (
      <ListRow
        icon="flag"
        tone="warning"
        title={title}
        hint={t(`imports.warnings.${warning.reason}`, warning)}
        maxLines={MAX_PROBLEM_LINES}
      />
    );
  }

  function describeContact({ phone, email }) {
    const contacts = [phone && formatPhone(phone, countryCode), email].filter(Boolean);
    return contacts.join(' · ') || t('imports.review.noContact');
  }

  function describeTerm({ planIndex, startDate, endDate }) {
    const plan = draft.review.filePlans[planIndex];
    return t('imports.review.term', {
      plan: plan.plan?.name ?? plan.name,
      startDate: formatDate(startDate),
      endDate: formatDate(endDate),
    });
  }

  function describeNamesake() {
    const values = { row: match.row, contact: describeContact(match) };
    return match.row ? t('imports.review.namesakeInFile', values) : t('imports.review.namesakeInGym', values);
  }

  const packTerms = record.terms.filter(({ visitsLeft }) => visitsLeft !== null);
  const badges = [
    record.owedMinor > 0 && {
      tone: 'danger',
      label: t('imports.review.owes', { amount: formatMoney(record.owedMinor, currency) }),
    },
    ...packTerms.map(({ visitsLeft }) => ({
      tone: 'info',
      label: t('imports.review.visitsLeft', { count: visitsLeft }),
    })),
    record.marketingConsent && { tone: 'success', label: t('imports.review.consents') },
    record.birthDate && {
      tone: 'neutral',
      label: t('imports.review.born', { date: formatDate(record.birthDate) }),
    },
    ...record.tags.map((tag) => ({ tone: 'accent', label: tag })),
  ].filter(Boolean);

  return (
    <Column style={styles.item}>
      <Row gap="gap" align="flex-start">
        <Avatar name={record.name} />
        <Column gap={2} isFlexible>
          <Text variant="bodyStrong" isUserText>
            {record.name}
          </Text>
          <Text variant="caption" tone="secondary" isUserText>
            {describeContact(record)}
          </Text>
          {group !== 'existing' &&
            record.terms.map((term, index) => (
              <Text key={index} variant="caption">
                {describeTerm(term)}
              </Text>
            ))}
          {group === 'added' && badges.length > 0 && (
            <Row gap="xs" isWrapping style={styles.badges}>
              {badges.map((badge, index) => (
                <Badge key={index} {...badge} />
              ))}
            </Row>
          )}
          {group === 'namesakes' && (
            <Text variant="caption" tone="warning">
              {describeNamesake()}
            </Text>
          )}
        </Column>
      </Row>
      {group === 'namesakes' && (
        <SegmentedControl
          label={t('imports.rowWithName', { row: record.row, name: record.name })}
          options={[
            { value: 'same', label: t('imports.review.samePerson') },
            { value: 'distinct', label: t('imports.review.differentPerson') },
          ]}
          value={draft.decisions[record.row]}
          style={{ backgroundColor: palette.surface }}
          onChange={(decision) => onDecide([record.row], decision)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: SPACING.gap, paddingHorizontal: SPACING.md },
  badges: { marginTop: SPACING.xs },
});
