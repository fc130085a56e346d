// The lines that add up to a sale's total, with its discount and joining fee.
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider, Row, TextLink } from '..';
import { SPACING } from '../../constants/theme';
import { useMembershipText } from '../../hooks/useMembershipText';
import SaleDiscountFields from './SaleDiscountFields';

export default function SaleTotalCard({ saleForm }) {
  const { t } = useTranslation();
  const { formatExactAmount } = useMembershipText();
  const { choices, summary, sale, quote, updateChoices } = saleForm;
  const { discountType, waiveJoiningFee } = choices;
  const hasJoiningFee = sale.plan.joiningFeeMinor > 0 && !summary.hasJoined;

  return (
    <Card gap="xs">
      <DetailRow label={sale.plan.name} value={formatExactAmount(quote.priceMinor)} />
      {quote.discountMinor > 0 && (
        <DetailRow label={t('memberships.sale.discount')} value={formatExactAmount(-quote.discountMinor)} />
      )}
      {hasJoiningFee && (
        <DetailRow
          label={t('memberships.sale.joiningFee')}
          value={waiveJoiningFee ? t('memberships.sale.waived') : formatExactAmount(quote.joiningFeeMinor)}
        />
      )}
      {quote.creditMinor > 0 && (
        <DetailRow label={t('memberships.sale.credit')} value={formatExactAmount(-quote.creditMinor)} />
      )}
      <Row justify="space-between" isWrapping>
        {!discountType && quote.priceMinor > 0 && (
          <TextLink
            label={t('memberships.sale.addDiscount')}
            onPress={() => updateChoices({ discountType: 'amount' })}
          />
        )}
        {hasJoiningFee && (
          <TextLink
            label={waiveJoiningFee ? t('memberships.sale.chargeFee') : t('memberships.sale.waiveFee')}
            onPress={() => updateChoices({ waiveJoiningFee: !waiveJoiningFee })}
          />
        )}
      </Row>
      {Boolean(discountType) && <SaleDiscountFields saleForm={saleForm} />}
      <Divider />
      <DetailRow
        label={t('memberships.sale.total')}
        value={formatExactAmount(quote.totalMinor)}
        isStrong
        style={{ paddingTop: SPACING.xs }}
      />
    </Card>
  );
}
