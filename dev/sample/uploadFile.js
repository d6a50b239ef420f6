import { writeFile } from 'node:fs/promises';

/** Stores `content` as an upload of `user`, and resolves with the file's id. */
export async function uploadFile({ services, write }, user, name, content) {
  const receiveFile = (filePath) => writeFile(filePath, content).then(() => name);
  return (await services.uploads.storeUpload(user, receiveFile, write)).id;
}
