import { useTranslation } from 'react-i18next';
import { askConfirmation, showErrorToast, showToast } from '../stores/feedback';
import { useAction } from './useAction';

/** Returns a function that confirms, then calls `endpointName`: 'reissuePass' or 'unlinkCustomer'. */
export function usePassChange(endpointName, { id: customerId, gymId, name }) {
  const { t } = useTranslation();
  const action = useAction(endpointName, { generatedIds: ['qrToken'] });

  return async function changePass() {
    const isConfirmed = await askConfirmation({
      title: t(`desk.pass.${endpointName}.title`),
      message: t(`desk.pass.${endpointName}.message`, { name }),
      confirmLabel: t(`desk.pass.${endpointName}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { ok, error } = await action.run({ gymId, customerId });
    if (ok) showToast(t(`desk.pass.${endpointName}.success`));
    else showErrorToast(error);
  };
}
