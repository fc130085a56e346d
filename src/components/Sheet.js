// A bottom sheet, centred on wide screens. While `isDirty`, closing asks before discarding the input.
import { useConfirmDiscard } from '../hooks/useConfirmDiscard';
import Overlay from './Overlay';
import SheetPanel from './SheetPanel';

export default function Sheet({ isVisible = true, isDirty = false, onClose, ...panelProps }) {
  const confirmDiscard = useConfirmDiscard();
  if (!isVisible) return null;

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay label={panelProps.title} onRequestClose={requestClose}>
      <SheetPanel onClose={requestClose} {...panelProps} />
    </Overlay>
  );
}
