// A bottom sheet, centred on wide screens. While `isDirty`, closing it or leaving its screen asks first.
import { useConfirmDiscard } from '../hooks/useConfirmDiscard';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import Overlay from './Overlay';
import SheetPanel from './SheetPanel';

// A browser's Back button or a link can remove the screen while its sheet is open.
function ScreenRemovalGuard() {
  useDiscardGuard(true);
  return null;
}

export default function Sheet({ isVisible = true, isDirty = false, onClose, ...panelProps }) {
  const confirmDiscard = useConfirmDiscard();
  if (!isVisible) return null;

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay label={panelProps.title} onRequestClose={requestClose}>
      <SheetPanel onClose={requestClose} {...panelProps} />
      {isDirty && <ScreenRemovalGuard />}
    </Overlay>
  );
}
