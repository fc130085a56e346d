export const METHOD_ICONS = { cash: 'cash', card_online: 'card', other: 'wallet' };

export const STATE_TONES = {
  succeeded: 'success',
  pending: 'info',
  failed: 'danger',
  partly_refunded: 'warning',
  refunded: 'warning',
  voided: 'neutral',
};
