// The parts of the kit whose phone behaviour the browser tests cannot reach.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { ActionSheet, DateField, Sheet, showToast, Text, TimeField } from '../../src/components';
import '../../src/i18n';
import { ServicesContext } from '../../src/services/ServicesContext';
import { useSession } from '../../src/stores/session';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const SERVICES = { clock: { now: () => Date.parse('2027-03-01T18:00Z') } };

function renderField(field) {
  render(<ServicesContext value={SERVICES}>{field}</ServicesContext>);
}

/** Renders `element` as the second screen of a stack, and returns the navigation ref. */
function renderInScreen(element) {
  const Stack = createStackNavigator();
  const navigationRef = createNavigationContainerRef();
  render(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'List' }, { name: 'Record' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Record">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return navigationRef;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function pickInNativePicker(fieldName, date) {
  await pressButton(fieldName);
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
    return;
  }
  fireEvent(await waitFor(() => screen.UNSAFE_getByType(DateTimePicker)), 'valueChange', {}, date);
  await pressButton('Done');
}

describe('a sheet with unsaved input, after the system back action', () => {
  const onClose = jest.fn();

  beforeEach(async () => {
    onClose.mockClear();
    renderInScreen(<Sheet title="Add a note" isDirty onClose={onClose} />);
    await screen.findByText('Add a note');
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  });

  it('stays open if the user keeps editing', async () => {
    await pressButton('Keep editing');
    await screen.findByText('Add a note');
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes if the user discards', async () => {
    await pressButton('Discard');
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });
});

it('asks before leaving the screen of a sheet with unsaved input', async () => {
  useSession.setState({ userId: 'owner' });
  const navigationRef = renderInScreen(<Sheet title="Add a note" isDirty />);
  await screen.findByText('Add a note');
  act(() => navigationRef.goBack());
  await pressButton('Keep editing');
  expect(navigationRef.getCurrentRoute().name).toBe('Record');
});

describe('a sheet that has just opened', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('is covered until a double tap has passed', async () => {
    render(<Sheet title="Refund payment" />);
    await screen.findByTestId('double-tap-guard');
    act(() => jest.advanceTimersByTime(250));
    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(250));
    expect(screen.queryByTestId('double-tap-guard')).toBeNull();
  });
});

it('shows a toast once, above the topmost of nested sheets', async () => {
  render(
    <Sheet title="Outer">
      <Sheet title="Inner">
        <Text>Inner content</Text>
      </Sheet>
    </Sheet>,
  );
  await screen.findByText('Inner content');
  act(() => showToast('Saved'));
  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

it('closes a menu before running the chosen action', async () => {
  const calls = [];
  const actions = [{ label: 'Archive', onPress: () => calls.push('action') }];
  render(<ActionSheet title="Menu" actions={actions} onClose={() => calls.push('close')} />);
  await pressButton('Archive');
  await waitFor(() => expect(calls).toEqual(['close', 'action']));
});

it('keeps the calendar date picked late in the local day', async () => {
  const onChange = jest.fn();
  renderField(<DateField label="Start date" value="2027-01-31" onChange={onChange} />);
  await pickInNativePicker('Start date: 31 Jan 2027', new Date(2027, 1, 28, 23, 59));
  expect(onChange).toHaveBeenCalledWith('2027-02-28');
});

it('returns the picked time as HH:mm', async () => {
  const onChange = jest.fn();
  renderField(<TimeField label="Opens" value={null} onChange={onChange} />);
  await pickInNativePicker('Opens: Choose', new Date(2000, 0, 1, 17, 5));
  expect(onChange).toHaveBeenCalledWith('17:05');
});
