// Chooses among the channels that the server has.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, SegmentedControl } from '..';
import { useChannels } from '../../hooks/useChannels';

export default function ChannelField({ value, onChange, error }) {
  const { t } = useTranslation();
  const channels = useChannels();
  const replacement = channels.includes(value) ? null : channels[0];
  const label = t('reminders.channelLabel');

  useEffect(() => {
    if (replacement) onChange(replacement);
  }, [replacement, onChange]);

  if (channels.length === 0) return null;
  const options = channels.map((channel) => ({ value: channel, label: t(`reminders.channels.${channel}`) }));
  return (
    <Field label={label} error={error} hint={value === 'push' && t('reminders.pushHint')}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
