import { getLocalDate, MINUTE_MS } from '../../functions/domain/calendar.js';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Returns a row `{ message, date, startsDay, endsGroup }` for each of `messages`, which are newest first. A
 * group is a run of one side's messages that share a time label. `timeZone` defaults to the device's.
 */
export function groupMessages(messages, timeZone) {
  const dates = messages.map(({ sentAt }) => getLocalDate(sentAt, timeZone));
  return messages.map((message, index) => {
    const nextMessage = messages[index - 1];
    const continuesGroup =
      dates[index - 1] === dates[index] &&
      nextMessage.senderRole === message.senderRole &&
      nextMessage.status === message.status &&
      nextMessage.sentAt - message.sentAt < GROUP_INTERVAL_MS;
    return {
      message,
      date: dates[index],
      startsDay: dates[index + 1] !== dates[index],
      endsGroup: !continuesGroup,
    };
  });
}
