import { getCellLine, getCellText } from './cells.js';

/**
 * Gives access to one row's values by field, and collects the row's warnings and note lines.
 * A value is `{ header, text, cell }`; `columnsByField` lists each field's columns, best first.
 */
export function createRowReader({ row, cells }, columnsByField) {
  const warnings = [];
  const noteLines = [];

  function listValues(field) {
    const getText = field === 'notes' ? getCellText : getCellLine;
    return columnsByField[field]
      .map(({ index, header }) => ({ header, text: getText(cells[index]), cell: cells[index] }))
      .filter(({ text }) => text !== '');
  }

  function addNote(value) {
    noteLines.push(formatNoteLine(value));
  }

  // Kept values come first, so that shortening long notes cannot drop them.
  function getNotes() {
    const notes = listValues('notes').map((value, index) =>
      index === 0 ? value.text : formatNoteLine(value),
    );
    return [...noteLines, ...notes].join('\n');
  }

  return {
    row,
    warnings,
    getNotes,
    listValues,
    addNote,
    getValue: (field) => listValues(field)[0] ?? null,
    getText: (field) =>
      listValues(field)
        .map(({ text }) => text)
        .join(' '),
    /** Reports a `value` that cannot be used, and keeps it in the notes. */
    flagValue(reason, value) {
      warnings.push({ row, reason, value: value.text });
      addNote(value);
    },
  };
}

// The file's own header labels the line, so it is in the owner's language.
export function formatNoteLine({ header, text }) {
  return header ? `${header}: ${text}` : text;
}
