import { z } from 'zod';
import { formatDate } from '../format.js';
import { isolateLeftToRight, startsRightToLeft } from '../textDirection.js';

export const MAX_TEMPLATE_LENGTH = 480;
export const PLACEHOLDERS = ['name', 'plan', 'endDate'];

// Also matches "{{name}}" and "{ Name }", which people bring from other tools or get from autocorrection.
const BRACED_TEXT = /\{+([^{}]*)\}+|\{\S*|[^\s{}]*\}/g;

function findPlaceholder(bracedName) {
  const key = bracedName?.replace(/[\s_]/g, '').toLowerCase();
  return PLACEHOLDERS.find((placeholder) => placeholder.toLowerCase() === key);
}

/** Returns the first unknown or unclosed placeholder of `template` as it was typed, or null. */
export function findUnknownPlaceholder(template) {
  return [...template.matchAll(BRACED_TEXT)].find(([, name]) => !findPlaceholder(name))?.[0] ?? null;
}

export const templateSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_TEMPLATE_LENGTH, { abort: true })
  .superRefine((template, context) => {
    const placeholder = findUnknownPlaceholder(template);
    if (placeholder)
      context.addIssue({ code: 'custom', message: 'unknown_placeholder', params: { placeholder } });
  });

export function getTemplateValues(customer, language) {
  return {
    name: customer.name,
    plan: customer.lastPlanName,
    endDate: formatDate(customer.lastCoveredDate, language, 'long'),
  };
}

/** Replaces the placeholders in one pass, so that braces inside `values` stay as they are. */
export function renderTemplate(template, values) {
  const isRightToLeft = startsRightToLeft(template.replace(BRACED_TEXT, ''));
  return template.replace(BRACED_TEXT, (text, name) => {
    const value = values[findPlaceholder(name)] ?? text;
    return isRightToLeft ? isolateLeftToRight(value) : value;
  });
}

/** Replaces the `{ start, end }` selection of `template`, and returns `{ template, cursorIndex }`. */
export function insertPlaceholder(template, placeholder, { start, end }) {
  const textBefore = template.slice(0, start);
  const separator = /[\p{L}\p{M}\p{N}},]$/u.test(textBefore) ? ' ' : '';
  const head = `${textBefore}${separator}{${placeholder}}`;
  return { template: head + template.slice(end), cursorIndex: head.length };
}
