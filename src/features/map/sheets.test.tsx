import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { happen, heading, launchApp, press, signInEarlier } from '../../../test/jest/app';
import { setMapsKey } from '../../../test/jest/chart';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.useFakeTimers();

const dismissSheet = jest.spyOn(BottomSheetModal.prototype, 'dismiss');
const pressBackButton = () => happen(() => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(async () => {
  dismissSheet.mockClear();
  setMapsKey(true);
  await signInEarlier();
  await launchApp();
});

test('a tap on the chart opens the Point Data sheet', async () => {
  const coordinate = { latitude: 42.5, longitude: -9.25 };
  await happen(() => fireEvent.press(screen.getByTestId('chart-map'), { nativeEvent: { coordinate } }));
  expect(heading('42° 30.00′ N 009° 15.00′ W')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button closes an open sheet instead of exiting the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await press('Sea layers');
    await pressBackButton();
    expect(dismissSheet).toHaveBeenCalledTimes(1);
    expect(exitApp).not.toHaveBeenCalled();
  });

  test('a sheet on an unfocused screen does not intercept the back button', async () => {
    await press('Sea layers');
    await press('See plans');
    expect(heading('Plans')).toBeOnTheScreen();

    await pressBackButton();
    expect(heading('Plans')).toBeNull();
    expect(dismissSheet).not.toHaveBeenCalled();
  });
}
