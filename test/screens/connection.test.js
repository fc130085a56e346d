import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import '../../src/stores/connection';

test('returning to the foreground reads the network state again', () => {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
