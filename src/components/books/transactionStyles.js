export const METHOD_ICONS = { cash: 'cash', card_online: 'card', other: 'wallet' };

export const STATE_TONES = {
  succeeded: 'success',
  pending: 'warning',
  failed: 'danger',
  partly_refunded: 'info',
  refunded: 'info',
  voided: 'neutral',
};
