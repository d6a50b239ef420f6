import { INLINE_IMAGE_TYPES } from '@daybench/rules/files/fileLimits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFileDownload } from '../../files/useFileDownload';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';
import { Touchable } from '../ui/Touchable';
import { FileThumbnail } from './FileThumbnail';
import { ImageViewer } from './ImageViewer';

/** A record's `files`: a photo opens in the viewer, and any other file downloads. */
export function AttachmentList({ files }) {
  const [viewedIndex, setViewedIndex] = useState(null);
  const download = useFileDownload();
  const images = files.filter((file) => INLINE_IMAGE_TYPES.includes(file.type));
  const documents = files.filter((file) => !images.includes(file));

  return (
    <View style={styles.list}>
      {images.length > 0 && (
        <Row>
          {images.map((file, index) => (
            <Touchable key={file.id} aria-label={file.name} onPress={() => setViewedIndex(index)}>
              <FileThumbnail file={file} size={88} />
            </Touchable>
          ))}
        </Row>
      )}
      {documents.map((file) => (
        <Touchable
          key={file.id}
          disabled={download.isSubmitting}
          onPress={() => download.submit(file)}
          style={styles.document}
        >
          <FileThumbnail file={file} />
          <AppText style={styles.name}>{file.name}</AppText>
          <Icon name="download-outline" />
        </Touchable>
      ))}
      <SubmitError submission={download} />
      {viewedIndex !== null && (
        <ImageViewer files={images} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginTop: SPACING.xs },
  document: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, borderRadius: RADIUS.control },
  name: { flex: 1 },
});
