// Derives invalid requests from a valid one. Each variant is `{ description, input }` and differs in one value.
import { MAX_IMPORT_ROWS } from '../../../functions/domain/imports/limits.js';
import { MAX_UPLOAD_MEGABYTES } from '../../../functions/domain/photos/photoLimits.js';

// Beyond the largest limits of any endpoint: those of a photo upload and of an import.
const OVERSIZED_TEXT = 'x'.repeat(MAX_UPLOAD_MEGABYTES * 1_500_000);
const OVERSIZED_ITEM_COUNT = MAX_IMPORT_ROWS + 1;

const MISTYPED_VALUES = {
  string: [7, ['text'], { text: 'text' }],
  number: ['7', true, [7]],
  boolean: ['true', 1, {}],
  array: ['text', { length: 1 }],
  object: ['text', 7, []],
};

const OVERSIZED_VALUE_BUILDERS = {
  string: () => [OVERSIZED_TEXT],
  number: () => [1e21, -1e21],
  array: ([item]) => [Array(OVERSIZED_ITEM_COUNT).fill(item)],
};

function getType(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Returns `{ path, value }` for every value in `container`, at any depth. */
function listValues(container, parentPath = []) {
  return Object.entries(container).flatMap(([key, value]) => {
    const path = [...parentPath, Array.isArray(container) ? Number(key) : key];
    return [{ path, value }, ...(typeof value === 'object' ? listValues(value, path) : [])];
  });
}

function replaceValue(container, [key, ...remainingPath], replacement) {
  const value =
    remainingPath.length > 0 ? replaceValue(container[key], remainingPath, replacement) : replacement;
  return Array.isArray(container) ? container.with(key, value) : { ...container, [key]: value };
}

function listVariants(input, listReplacements) {
  return listValues(input).flatMap(({ path, value }) =>
    listReplacements(value, path).map((replacement) => ({
      description: `${path.join('.')} (${getType(replacement)})`,
      input: replaceValue(input, path, replacement),
    })),
  );
}

export function listMissingVariants(input) {
  return listVariants(input, () => [undefined]);
}

export function listMistypedVariants(input) {
  const bodyVariants = MISTYPED_VALUES.object.map((body) => ({
    description: `body (${getType(body)})`,
    input: body,
  }));
  return [...bodyVariants, ...listVariants(input, (value) => MISTYPED_VALUES[getType(value)])];
}

export function listOversizedVariants(input) {
  return listVariants(input, (value) => OVERSIZED_VALUE_BUILDERS[getType(value)]?.(value) ?? []);
}

/** Replaces each id other than `gymId` with the one that `otherInput`, another gym's request, has at that path. */
export function listForeignIdVariants(input, otherInput) {
  return listVariants(input, (value, path) => {
    const otherValue = path.reduce((container, key) => container[key], otherInput);
    const isId = /(Id|Ids\.\d+|^qrToken)$/.test(path.join('.')) && path[0] !== 'gymId';
    return isId && otherValue !== value ? [otherValue] : [];
  });
}
