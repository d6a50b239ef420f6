import { File } from 'expo-file-system';
import { renderApp } from '../../test/renderApp';
import { getExportPath } from '../api/auditApi';
import { useSessionStore } from '../session/sessionStore';
import { exportDownload } from './fileExport';

jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: () => {} })),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
}));

test("a refused download fails with the server's reason", async () => {
  await renderApp({ person: 'lucas', path: '/settings/appearance' });
  File.downloadFileAsync.mockRejectedValueOnce(
    new Error('Unable to download a file: response has status: 403'),
  );
  const path = getExportPath(useSessionStore.getState().enterpriseId);
  await expect(exportDownload({ path, name: 'records.zip' })).rejects.toMatchObject({ status: 403 });
});
