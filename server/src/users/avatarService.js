import { INLINE_IMAGE_TYPES } from '@daybench/rules/files/fileLimits';
import { API_PREFIX } from '@daybench/rules/socketProtocol';
import { FieldError } from '../platform/errors.js';

export function createAvatarService({ hooks, services }) {
  services.files.defineAccessRule('avatar', canSeeAvatar);

  function canSeeAvatar(user, userId) {
    return (
      user.id === userId ||
      services.members.isPresentOrFormerColleague(user.id, userId) ||
      Boolean(services.friends.findFriend(user.id, userId)) ||
      // Other areas know of other relations, such as the two sides of a ticket.
      hooks.emit('user.isVisible', { user, userId }).some(Boolean)
    );
  }

  /** Makes the upload `fileId`, or nothing if it is null, the user's avatar file. Returns the `avatarUrl`. */
  function attachAvatar(user, fileId) {
    const fileIds = fileId ? [fileId] : [];
    services.files.setAttachedFiles(user, {
      recordType: 'avatar',
      recordId: user.id,
      fileIds,
      fieldPath: 'avatarFileId',
    });
    if (!fileId) return null;
    if (!INLINE_IMAGE_TYPES.includes(services.files.viewFile(user, fileId).type))
      throw new FieldError('avatarFileId', 'avatarNotImage');
    return `${API_PREFIX}/files/${fileId}`;
  }

  return { attachAvatar };
}
