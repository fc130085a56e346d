// A customer's pass and app link, as rows on their record.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '..';
import { usePassChange } from '../../hooks/usePassChange';
import { usePrintPass } from '../../hooks/usePrintPass';
import ClaimCodeSheet from './ClaimCodeSheet';

export default function CustomerPassActions({ customer }) {
  const { t } = useTranslation();
  const [isShowingCode, setIsShowingCode] = useState(false);
  const printPass = usePrintPass(customer);
  const reissuePass = usePassChange('reissuePass', customer);
  const unlinkCustomer = usePassChange('unlinkCustomer', customer);
  const hasPass = Boolean(customer.lastMembershipId);

  return (
    <>
      <RowGroup>
        {customer.userId ? (
          <ListRow
            icon="unlink-outline"
            title={t('desk.pass.unlinkCustomer.action')}
            hint={t('desk.pass.linkedHint')}
            onPress={unlinkCustomer}
          />
        ) : (
          <ListRow
            icon="phone-portrait-outline"
            title={t('desk.claim.action')}
            hint={t('desk.claim.hint')}
            onPress={() => setIsShowingCode(true)}
          />
        )}
        {hasPass && (
          <ListRow
            icon="print-outline"
            title={t('desk.pass.print')}
            hint={t('desk.pass.printHint')}
            onPress={printPass}
          />
        )}
        {hasPass && (
          <ListRow
            icon="qr-code-outline"
            title={t('desk.pass.reissuePass.action')}
            hint={t('desk.pass.reissueHint')}
            onPress={reissuePass}
          />
        )}
      </RowGroup>
      {isShowingCode && <ClaimCodeSheet customer={customer} onClose={() => setIsShowingCode(false)} />}
    </>
  );
}
