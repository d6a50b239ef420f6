import { ImageManipulator } from 'expo-image-manipulator';
import { uploadFile } from '../api/fileApi';
import { updateProfile } from '../api/profileApi';
import { savePhoto } from '../files/preparePhoto';

// Lists load many avatars, and none is shown above 88 points.
const AVATAR_SIZE_PX = 320;

function cropToAvatar({ uri, name, type, width, height }) {
  const side = Math.min(width, height);
  const context = ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: AVATAR_SIZE_PX, height: AVATAR_SIZE_PX });
  return savePhoto(context, { fileName: name, mimeType: type });
}

/** Makes the centre square of the local `photo` the user's avatar. Null removes it. Resolves with the profile. */
export async function saveAvatar(photo) {
  const file = photo && (await uploadFile(await cropToAvatar(photo)));
  return updateProfile({ avatarFileId: file?.id ?? null });
}
