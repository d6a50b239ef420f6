import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSubmit } from '../../data/useSubmit';
import { pickPhotos, takePhoto } from '../../files/filePickers';
import { saveAvatar } from '../../profile/avatarUpload';
import { storeUser, useCurrentUser } from '../../session/sessionStore';
import { SPACING } from '../../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { MenuDialog } from '../ui/MenuDialog';
import { NameAvatar } from '../ui/NameAvatar';
import { SubmitError } from '../ui/SubmitError';

/** A new photo is saved at once, apart from the form around it. */
export function AvatarEditor() {
  const { t } = useTranslation();
  const { name, avatarUrl } = useCurrentUser();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const change = useSubmit(saveAvatar, { onSuccess: storeUser });

  async function changePhoto(pickPhoto) {
    const [photo] = await pickPhoto();
    if (photo) change.submit(photo);
  }

  const items = [
    Platform.OS !== 'web' && {
      icon: 'camera-outline',
      label: t('files.takePhoto'),
      onPress: () => changePhoto(takePhoto),
    },
    {
      icon: 'image-outline',
      label: t('profile.choosePhoto'),
      onPress: () => changePhoto(() => pickPhotos(1)),
    },
    avatarUrl && {
      icon: 'trash-can-outline',
      label: t('profile.removePhoto'),
      isDestructive: true,
      onPress: () => change.submit(null),
    },
  ];
  return (
    <>
      <View style={styles.editor}>
        <NameAvatar name={name} avatarUrl={avatarUrl} size={88} />
        <ActionButton
          variant="text"
          label={t('profile.changePhoto')}
          isBusy={change.isSubmitting}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      <SubmitError submission={change} />
      {isMenuOpen && (
        <MenuDialog title={t('profile.changePhoto')} items={items} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
});
