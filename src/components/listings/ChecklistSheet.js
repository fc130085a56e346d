// A list of `{ title, hint?, section, isMet }`. Each item that is not met leads to the section that meets it.
import { ListRow, RowGroup, Sheet } from '..';
import { SECTION_ICONS } from './sectionIcons';

export default function ChecklistSheet({ items, tone, onOpenSection, onClose, ...sheetProps }) {
  function openSection(section) {
    onClose();
    onOpenSection(section);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <RowGroup>
        {items.map(({ title, hint, section, isMet }) => (
          <ListRow
            key={title}
            title={title}
            hint={hint}
            icon={isMet ? 'checkmark' : SECTION_ICONS[section]}
            tone={isMet ? 'success' : tone}
            onPress={isMet ? undefined : () => openSection(section)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
