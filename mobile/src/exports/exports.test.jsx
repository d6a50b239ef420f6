import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { renderApp } from '../../test/renderApp';
import { printHtml } from './printHtml';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test("the month's expenses go to the system's print dialog", async () => {
  await renderApp({ person: 'camille', path: '/admin/expenses' });
  fireEvent.press(await screen.findByText('Print'));
  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining('Supplier visit') }),
    ),
  );
});

test('closing the print dialog on iOS is not an error', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printHtml('<p>Summary</p>')).resolves.toBeUndefined();
});
