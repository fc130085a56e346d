export const CHANNEL_ICONS = {
  email: 'mail-outline',
  sms: 'chatbox-ellipses-outline',
  push: 'notifications-outline',
};

// The tones of delivery statuses and outreach states.
export const STATUS_TONES = {
  queued: 'info',
  scheduled: 'info',
  sending: 'accent',
  sent: 'success',
  skipped: 'warning',
  failed: 'danger',
  cancelled: 'neutral',
};
