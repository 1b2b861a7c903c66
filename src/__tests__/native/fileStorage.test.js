import * as FileSystem from '@dr.pogodin/react-native-fs';
import { fileStorage } from '../../services/native/fileStorage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const PRINTED_FILE = {
  fileName: 'bill.pdf',
  sourceUri: 'file:///cache/Print/1.pdf',
};

const writeFile = fileName =>
  fileStorage.writeFile({ fileName, base64: 'QQ==' });

beforeEach(() => {
  jest.clearAllMocks();
  FileSystem.exists.mockResolvedValue(false);
});

test('writeFile writes base64 content under the cache directory', async () => {
  await writeFile('export.xlsx');

  expect(FileSystem.mkdir).toHaveBeenCalledWith('/cache/shared');
  expect(FileSystem.writeFile).toHaveBeenCalledWith(
    '/cache/shared/export.xlsx',
    'QQ==',
    'base64',
  );
});

test.each([
  ['export.xlsx', 'file:///cache/shared/export.xlsx'],
  ['க 1.pdf', 'file:///cache/shared/%E0%AE%95%201.pdf'],
  ['../A/12#3?.pdf', 'file:///cache/shared/..-A-12-3-.pdf'],
])('the file name %s is stored at %s', async (fileName, expectedUri) => {
  expect(await writeFile(fileName)).toBe(expectedUri);
});

test('writeFile rejects when the disk is full', async () => {
  FileSystem.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(writeFile('export.xlsx')).rejects.toThrow('ENOSPC');
});

test('copyFile moves the temporary file into storage', async () => {
  const uri = await fileStorage.copyFile(PRINTED_FILE);

  expect(FileSystem.moveFile).toHaveBeenCalledWith(
    'file:///cache/Print/1.pdf',
    '/cache/shared/bill.pdf',
  );
  expect(uri).toBe('file:///cache/shared/bill.pdf');
});

test('copyFile replaces a stored file of the same name', async () => {
  FileSystem.exists.mockResolvedValue(true);

  await fileStorage.copyFile(PRINTED_FILE);

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/shared/bill.pdf');
});

test('deleteAllFiles deletes the storage directory', async () => {
  FileSystem.exists.mockResolvedValue(true);

  await fileStorage.deleteAllFiles();

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/shared');
});

test('deleteAllFiles does nothing before the first file is stored', async () => {
  await fileStorage.deleteAllFiles();

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});
