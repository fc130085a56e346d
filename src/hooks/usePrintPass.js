import { useTranslation } from 'react-i18next';
import { getMembershipQuery } from '../services/backend/passes';
import { printHtml } from '../services/device/print';
import { showErrorToast } from '../stores/feedback';
import { renderPassHtml } from '../utils/renderPass';
import { useAction } from './useAction';
import { useOwnerGym } from './useOwnerGym';
import { useDirection } from './useTheme';

/** Returns a function that prints the current pass of `customer`, who must have a membership. */
export function usePrintPass(customer) {
  const { t, i18n } = useTranslation();
  const direction = useDirection();
  const gym = useOwnerGym();

  const action = useAction(async (backend) => {
    const { qrToken } = await backend.fetchDocument(
      getMembershipQuery(customer.lastMembershipId).build(backend.db),
    );
    const pass = {
      gymName: gym.name,
      customerName: customer.name,
      qrToken,
      hint: t('desk.pass.printedHint'),
    };
    await printHtml(await renderPassHtml(pass, { language: i18n.language, direction }));
  });

  return async function printPass() {
    const { ok, error } = await action.run();
    if (!ok) showErrorToast(error);
  };
}
