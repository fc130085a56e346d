// The current toast and confirmation dialog. FeedbackHost renders them.
import { create } from 'zustand';
import { i18n } from '../i18n';
import { translateError } from '../i18n/translateError';

export const useFeedback = create(() => ({ toast: null, confirmation: null }));

/** `action` is an optional `{ label, onPress }`, such as Undo. A new toast replaces the current one. */
export function showToast(message, { tone = 'success', action } = {}) {
  useFeedback.setState({ toast: { message, tone, action } });
}

export function showErrorToast(error) {
  showToast(translateError(i18n.t, error), { tone: 'danger' });
}

export function hideToast() {
  useFeedback.setState({ toast: null });
}

/** Resolves to whether the user confirmed. Takes `{ title, message, confirmLabel, cancelLabel, isDestructive }`. */
export function askConfirmation(options) {
  answerConfirmation(false);
  return new Promise((resolve) => useFeedback.setState({ confirmation: { ...options, resolve } }));
}

export function answerConfirmation(isConfirmed) {
  useFeedback.getState().confirmation?.resolve(isConfirmed);
  useFeedback.setState({ confirmation: null });
}
