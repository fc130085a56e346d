// Renders the toast and the confirmation dialog. The root and each Overlay have a host; the top one is active.
import { useFeedback } from '../stores/feedback';
import { ROOT_OVERLAY_PATH, useTopOverlayPath } from '../stores/overlays';
import ConfirmDialog from './ConfirmDialog';
import Toast from './Toast';

export default function FeedbackHost({ overlayPath = ROOT_OVERLAY_PATH }) {
  const { toast, confirmation } = useFeedback();
  const topPath = useTopOverlayPath();
  if (topPath !== overlayPath) return null;

  return (
    <>
      {toast && <Toast toast={toast} edge={overlayPath === ROOT_OVERLAY_PATH ? 'bottom' : 'top'} />}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}
