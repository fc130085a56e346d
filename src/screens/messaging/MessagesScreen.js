// A member's threads, one per gym.
import ThreadBrowser from '../../components/messaging/ThreadBrowser';

export default function MessagesScreen() {
  return <ThreadBrowser role="member" />;
}
