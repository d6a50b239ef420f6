import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderApp } from '../../test/renderApp';

test('going back in Diagnose keeps the chosen symptom, by the back button on Android', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ person: 'lucas', path: '/diagnose' });
  fireEvent.press(await screen.findByText('Printer or scanner'));
  fireEvent.press(await screen.findByText('Paper jams in the printer'));
  fireEvent.press(screen.getByText('Continue'));
  expect(screen.getByText('A few questions')).toBeOnTheScreen();

  if (Platform.OS === 'android') await act(async () => addBackListener.mock.lastCall[1]());
  else fireEvent.press(screen.getByText('Previous'));

  expect(await screen.findByRole('checkbox', { name: 'Paper jams in the printer' })).toBeChecked();
});
