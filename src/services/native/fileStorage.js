import * as FileSystem from '@dr.pogodin/react-native-fs';

// react-native-share's FileProvider exposes the cache directory and no other private one.
// Neither platform includes the cache directory in backups.
const STORAGE_DIRECTORY = `${FileSystem.CachesDirectoryPath}/shared`;
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

const deleteIfExists = async path => {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
};

const prepareOutputPath = async fileName => {
  const path = `${STORAGE_DIRECTORY}/${fileName.replace(RESERVED_CHARACTERS, '-')}`;
  await FileSystem.mkdir(STORAGE_DIRECTORY);
  // On iOS, moveFile rejects if its destination exists.
  await deleteIfExists(path);
  return path;
};

const toFileUri = path => encodeURI(`file://${path}`);

const writeFile = async ({ fileName, base64 }) => {
  const path = await prepareOutputPath(fileName);
  await FileSystem.writeFile(path, base64, 'base64');
  return toFileUri(path);
};

/** Also removes the temporary file at sourceUri, which deleteAllFiles would not find. */
const copyFile = async ({ fileName, sourceUri }) => {
  const path = await prepareOutputPath(fileName);
  await FileSystem.moveFile(sourceUri, path);
  return toFileUri(path);
};

const deleteAllFiles = () => deleteIfExists(STORAGE_DIRECTORY);

export const fileStorage = { writeFile, copyFile, deleteAllFiles };
