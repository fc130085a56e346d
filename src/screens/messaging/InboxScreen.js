// The gym's threads, one per person.
import ThreadBrowser from '../../components/messaging/ThreadBrowser';

export default function InboxScreen() {
  return <ThreadBrowser role="owner" />;
}
