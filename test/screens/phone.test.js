// Behaviour that depends on iOS's modals and keyboard, or on Android's back button.
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { BackHandler, Linking, Modal, Platform, TextInput } from 'react-native';
import {
  askConfirmation,
  DateField,
  Screen,
  ScreenHeader,
  Sheet,
  Text,
  TextField,
} from '../../src/components';
import PhotoErrorNotice from '../../src/components/photos/PhotoErrorNotice';
import { ScreenFocusContext } from '../../src/components/ScreenFocusContext';
import { useFocusedInputScroll } from '../../src/hooks/useFocusedInputScroll';
import '../../src/i18n';
import { ServicesContext } from '../../src/services/ServicesContext';
import { answerConfirmation } from '../../src/stores/feedback';

afterEach(() => {
  act(() => answerConfirmation(false));
  jest.clearAllMocks();
});

test('a sheet is hidden while another screen has the focus', async () => {
  const renderSheet = (isFocused) => (
    <ScreenFocusContext value={isFocused}>
      <Sheet title="Add a note" />
    </ScreenFocusContext>
  );
  render(renderSheet(true));
  await screen.findByText('Add a note');

  screen.rerender(renderSheet(false));

  expect(screen.queryByText('Add a note')).toBeNull();
});

test('a denied camera links to the system settings', () => {
  render(<PhotoErrorNotice error={{ reason: 'photo_camera_denied' }} />);

  fireEvent.press(screen.getByText('Enable camera in settings'));

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a screen keeps following the keyboard after its footer is removed', () => {
  render(<Screen header={null} footer={<Text>Refund</Text>} />);

  screen.rerender(<Screen header={null} />);

  expect(screen.UNSAFE_getByProps({ behavior: 'padding' }).props.enabled).toBe(true);
});

if (Platform.OS === 'ios') {
  test('a confirmation over a sheet presents no second modal', async () => {
    render(<Sheet title="Add a note" />);
    await screen.findByText('Add a note');

    act(() => {
      askConfirmation({ title: 'Delete the note?' });
    });

    await screen.findByText('Delete the note?');
    expect(screen.UNSAFE_getAllByType(Modal).length).toBe(1);
  });

  test('Done in an untouched date picker commits a date within the limits', async () => {
    const onChange = jest.fn();
    render(
      <ServicesContext value={{ clock: { now: () => Date.parse('2027-03-01T18:00Z') } }}>
        <DateField label="Last day" value={null} minDate="2027-12-24" onChange={onChange} />
      </ServicesContext>,
    );

    fireEvent.press(screen.getByText('Choose'));
    fireEvent.press(await screen.findByText('Done'));

    expect(onChange).toHaveBeenCalledWith('2027-12-24');
  });

  test.each([
    { inputTop: 400, expectedOffsets: [282] },
    { inputTop: 40, expectedOffsets: [] },
  ])(
    'a 200-point viewport with the focused input at $inputTop scrolls to $expectedOffsets',
    ({ inputTop, expectedOffsets }) => {
      const input = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, 50) };
      jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);
      const scrollView = { getInnerViewRef: () => ({}), scrollTo: jest.fn() };
      const { result } = renderHook(() => useFocusedInputScroll({ current: scrollView }));

      result.current.onLayout({ nativeEvent: { layout: { height: 200 } } });

      expect(scrollView.scrollTo.mock.calls.map(([{ y }]) => y)).toEqual(expectedOffsets);
    },
  );
}

if (Platform.OS === 'android') {
  test("the back button calls a header's onBack", () => {
    const Stack = createStackNavigator();
    const onBack = jest.fn();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    render(
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Import">{() => <ScreenHeader onBack={onBack} />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );

    const isHandled = addListener.mock.calls.some(([, listener]) => listener());

    expect(isHandled).toBe(true);
    expect(onBack).toHaveBeenCalledTimes(1);
  });

  test('an autoFocus field takes the focus after it has mounted', async () => {
    const ref = createRef();
    render(<TextField ref={ref} label="Name" autoFocus />);

    expect(screen.getByLabelText('Name').props.autoFocus).toBe(false);
    await waitFor(() => expect(ref.current.focus).toHaveBeenCalledTimes(1));
  });
}
