// Prints or shares a transaction's receipt. Both work offline.
import { useTranslation } from 'react-i18next';
import { convertError } from '../../services/backend/convertError';
import { Button, Row, showErrorToast } from '..';
import { useBuildReceipt } from '../../hooks/useBuildReceipt';
import { useDirection } from '../../hooks/useTheme';
import { printHtml, shareHtml } from '../../services/device/print';
import { renderReceiptHtml, renderReceiptText } from '../../utils/renderReceipt';

export default function ReceiptButtons({ transaction }) {
  const { t, i18n } = useTranslation();
  const direction = useDirection();
  const buildReceipt = useBuildReceipt();
  const receipt = buildReceipt(transaction);
  const html = renderReceiptHtml(receipt, { language: i18n.language, direction });

  const showFailure = (error) => showErrorToast(convertError(error));
  const printReceipt = () => printHtml(html).catch(showFailure);
  const shareReceipt = () =>
    shareHtml({ html, title: receipt.title, text: renderReceiptText(receipt) }).catch(showFailure);

  return (
    <Row>
      <Button
        label={t('memberships.receipt.print')}
        icon="print-outline"
        variant="grey"
        isFlexible
        onPress={printReceipt}
      />
      <Button label={t('common.share')} icon="share-outline" isFlexible onPress={shareReceipt} />
    </Row>
  );
}
