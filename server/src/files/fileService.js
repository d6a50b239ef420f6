import { FieldError, NotFoundError } from '../platform/errors.js';
import { createFileStore } from './fileStore.js';

/** Links files to records. A file is readable by whoever may see a record that holds it. */
export function createFileService({ database, clock }) {
  const store = createFileStore(database);
  const accessRules = new Map();

  /** `canSeeRecord(user, recordId)` decides access to the files held by records of `recordType`. */
  function defineAccessRule(recordType, canSeeRecord) {
    accessRules.set(recordType, canSeeRecord);
  }

  function canReadFile(user, fileId) {
    const links = store.listLinks(fileId);
    if (links.length === 0) return store.findOwnerId(fileId) === user.id;
    return links.some(({ recordType, recordId }) => accessRules.get(recordType)(user, recordId));
  }

  function viewFile(user, fileId) {
    if (!canReadFile(user, fileId)) throw new NotFoundError();
    return store.findFile(fileId);
  }

  /** Makes `fileIds` the record's files without an access check, for ids read from another record. */
  function linkFiles(recordType, recordId, fileIds) {
    store.replaceLinks({ recordType, recordId, fileIds, now: clock.now() });
  }

  /** Makes `fileIds`, from a request body, the record's files. Each added one must be `user`'s own upload. */
  function setAttachedFiles(user, { recordType, recordId, fileIds, fieldPath = 'attachments' }) {
    const currentIds = store.listAttachedFiles(recordType, recordId).map((file) => file.id);
    const isAttachable = (fileId) =>
      currentIds.includes(fileId) || (store.findOwnerId(fileId) === user.id && canReadFile(user, fileId));
    if (!fileIds.every(isAttachable)) throw new FieldError(fieldPath, 'unknownFile');
    linkFiles(recordType, recordId, fileIds);
  }

  return {
    defineAccessRule,
    viewFile,
    linkFiles,
    setAttachedFiles,
    listAttachedFiles: store.listAttachedFiles,
  };
}
