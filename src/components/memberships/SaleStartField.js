// When a sale starts and ends. Tapping it reveals the date field.
import { useTranslation } from 'react-i18next';
import { Card, DateField, Icon, Notice, Row, Text } from '..';
import { findOverlappedTerm } from '../../../functions/domain/memberships/sale';
import { SPACING } from '../../constants/theme';
import { useMembershipText } from '../../hooks/useMembershipText';

export default function SaleStartField({ saleForm, isFixed }) {
  const { t } = useTranslation();
  const { today, formatShortDate, formatRange } = useMembershipText();
  const { choices, summary, sale, quote, updateChoices } = saleForm;
  const { startDate, endDate } = quote;
  const endText = t('memberships.sale.ends', { date: formatShortDate(endDate) });

  if (choices.startDate) {
    const term = findOverlappedTerm(summary, sale.plan, quote);
    return (
      <>
        <DateField
          label={t('memberships.sale.startDate')}
          hint={endText}
          value={startDate}
          onChange={(date) => updateChoices({ startDate: date })}
        />
        <Notice
          tone="warning"
          isPlain
          message={term && t('memberships.sale.overlap', { plan: term.planName, range: formatRange(term) })}
        />
      </>
    );
  }

  return (
    <Card
      onPress={isFixed ? undefined : () => updateChoices({ startDate })}
      style={{ paddingVertical: SPACING.gap }}
    >
      <Row gap="gap">
        <Icon name="calendar-outline" tone="accent" size={20} />
        <Text style={{ flex: 1 }}>
          {startDate === today
            ? t('memberships.sale.startsToday')
            : t('memberships.sale.starts', { date: formatShortDate(startDate) })}
        </Text>
        <Text variant="caption" tone="secondary">
          {endText}
        </Text>
        {!isFixed && <Icon name="chevron-down" tone="faint" size={16} />}
      </Row>
    </Card>
  );
}
