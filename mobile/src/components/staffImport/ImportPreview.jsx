import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { ContentFooter } from '../ui/ContentFooter';
import { ResourceList } from '../ui/ResourceList';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { SubmitError } from '../ui/SubmitError';
import { ImportRow } from './ImportRow';
import { ImportSummary } from './ImportSummary';

export function ImportPreview({ staffImport: { preview, saving, chooseFile, changeSource } }) {
  const { t } = useTranslation();

  const [view, setView] = useState('all');
  const { items, newCount, problemCount } = preview;
  const tabs = [
    { value: 'all', label: t('staffImport.allRows') },
    { value: 'problems', label: t('staffImport.problems'), badgeCount: problemCount },
  ];

  return (
    <>
      {problemCount > 0 && <SegmentedTabs options={tabs} value={view} onChange={setView} />}
      <ResourceList
        key={view}
        resource={{ data: preview, reload: changeSource }}
        items={view === 'all' ? items : items.filter(({ status }) => status === 'problem')}
        getKey={({ row }) => String(row)}
        renderItem={(item) => <ImportRow item={item} />}
        header={view === 'all' && <ImportSummary preview={preview} onChangeSource={changeSource} />}
        empty={{ icon: 'file-search-outline', message: t('staffImport.empty') }}
      />
      <ContentFooter>
        <SubmitError submission={saving} />
        <View style={styles.buttons}>
          <ActionButton
            variant="secondary"
            label={t('staffImport.otherFile')}
            disabled={saving.isSubmitting}
            onPress={chooseFile}
            style={styles.button}
          />
          <ActionButton
            label={t('staffImport.confirm', { count: newCount })}
            disabled={newCount === 0}
            isBusy={saving.isSubmitting}
            onPress={saving.submit}
            style={styles.button}
          />
        </View>
      </ContentFooter>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
