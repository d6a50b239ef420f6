import { MAX_ATTACHMENT_COUNT } from '@daybench/rules/files/fileLimits';
import { useTranslation } from 'react-i18next';
import { pickDocuments, pickPhotos, takePhoto } from '../../files/filePickers';
import { MenuButton } from '../ui/MenuButton';

const PICKERS = [
  { labelKey: 'files.takePhoto', icon: 'camera-outline', pickFiles: takePhoto },
  { labelKey: 'files.choosePhotos', icon: 'image-outline', pickFiles: pickPhotos },
  { labelKey: 'files.chooseFiles', icon: 'file-outline', pickFiles: pickDocuments },
];

/** Calls `onPick(localFile)` for each file that the user picks. */
export function AttachButton({ onPick }) {
  const { t } = useTranslation();
  const items = PICKERS.map(({ labelKey, icon, pickFiles }) => ({
    label: t(labelKey),
    icon,
    onPress: async () => (await pickFiles(MAX_ATTACHMENT_COUNT)).forEach((file) => onPick(file)),
  }));
  return <MenuButton icon="paperclip" label={t('files.add')} items={items} />;
}
