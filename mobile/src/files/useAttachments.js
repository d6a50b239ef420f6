import { MAX_ATTACHMENT_COUNT } from '@daybench/rules/files/fileLimits';
import { useRef, useState } from 'react';
import { uploadFile } from '../api/fileApi';
import { prepareLocalFile } from './filePickers';

/**
 * The state of an <AttachmentField>. Uploads start when a file is added. A form's action awaits `getFileIds()`,
 * which waits for them, retries failed ones, and rejects if one still fails.
 */
export function useAttachments(initialFiles = [], maxCount = MAX_ATTACHMENT_COUNT) {
  const [items, setItems] = useState(() => initialFiles.map((file) => ({ ...file, key: file.id })));
  const uploadsRef = useRef(new Map());

  function updateItem(key, changes) {
    setItems((current) => current.map((item) => (item.key === key ? { ...item, ...changes } : item)));
  }

  async function sendItem(item) {
    updateItem(item.key, { progress: 0, error: null });
    try {
      const file = await uploadFile(await prepareLocalFile(item), {
        onProgress: (progress) => updateItem(item.key, { progress }),
      });
      updateItem(item.key, file);
      return { id: file.id };
    } catch (error) {
      uploadsRef.current.delete(item.key);
      updateItem(item.key, { error });
      return { error };
    }
  }

  /** Resolves with `{ id }` or `{ error }`. */
  function uploadItem(item) {
    if (item.id) return { id: item.id };
    if (!uploadsRef.current.has(item.key)) uploadsRef.current.set(item.key, sendItem(item));
    return uploadsRef.current.get(item.key);
  }

  function addFiles(localFiles) {
    setItems((current) => [...current, ...localFiles]);
    localFiles.forEach(uploadItem);
  }

  async function getFileIds() {
    const results = await Promise.all(items.map(uploadItem));
    const failure = results.find((result) => result.error);
    if (failure) throw failure.error;
    return results.map((result) => result.id);
  }

  return {
    items,
    maxCount,
    addFiles,
    retryItem: uploadItem,
    removeItem: ({ key }) => setItems((current) => current.filter((item) => item.key !== key)),

    getFileIds,
  };
}
