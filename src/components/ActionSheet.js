// A menu in a sheet. Falsy `actions` are skipped; choosing one closes the sheet and then runs it.
import { runAfterModalDismissal } from '../utils/runAfterModalDismissal';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  function selectAction(action) {
    onClose();
    runAfterModalDismissal(action.onPress);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <RowGroup>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            hint={action.hint}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : action.tone}
            hasChevron={false}
            isDisabled={action.isDisabled}
            onPress={() => selectAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
