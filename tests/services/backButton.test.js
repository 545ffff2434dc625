import { BackHandler } from 'react-native';

import { createBackButton } from '../../services/backButton.js';

const handler = () => true;
const subscription = { remove: jest.fn() };

beforeEach(() => {
  subscription.remove.mockClear();
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);
});

it('subscribes the handler to the hardware back button', () => {
  createBackButton().subscribe(handler);
  expect(BackHandler.addEventListener).toHaveBeenLastCalledWith('hardwareBackPress', handler);
});

it('removes the subscription on unsubscribe', () => {
  const unsubscribe = createBackButton().subscribe(handler);
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
