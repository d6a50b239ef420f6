import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { uploadFile } from '../api/fileApi';
import { updateProfile } from '../api/profileApi';

// Lists load many avatars, and none is shown above 88 points.
const AVATAR_SIZE_PX = 320;

async function cropToAvatar({ uri, width, height, ...photo }) {
  const side = Math.min(width, height);
  const image = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: AVATAR_SIZE_PX, height: AVATAR_SIZE_PX })
    .renderAsync();
  return { ...photo, uri: (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri };
}

/** Makes the centre square of the local `photo` the user's avatar. Null removes it. Resolves with the profile. */
export async function saveAvatar(photo) {
  const file = photo && (await uploadFile(await cropToAvatar(photo)));
  return updateProfile({ avatarFileId: file?.id ?? null });
}
