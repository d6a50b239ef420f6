import { QUEUE_VIEWS } from '@daybench/rules/tickets/ticketSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQueue, useQueueCounts } from '../../provider/providerResources';
import { useNow } from '../../session/serverClock';
import { SPACING } from '../../theme/tokens';
import { ChoiceChips } from '../ui/ChoiceChips';
import { ResourceList } from '../ui/ResourceList';
import { SearchField } from '../ui/SearchField';
import { QueueRow } from './QueueRow';

export function QueueList({ initialView, selectedId, onSelect }) {
  const { t } = useTranslation();
  const now = useNow();
  const [view, setView] = useState(QUEUE_VIEWS.includes(initialView) ? initialView : 'unassigned');
  const [searchText, setSearchText] = useState('');
  const queue = useQueue(view, searchText);
  const counts = useQueueCounts().data;
  // A search covers every ticket that the viewer may see, so it hides the views.
  const isSearching = searchText.trim() !== '';
  const viewOptions = QUEUE_VIEWS.map((value) => ({
    value,
    label: [t(`desk.views.${value}`), counts?.[value]].filter(Boolean).join(' · '),
  }));

  return (
    <>
      <View style={styles.filters}>
        <SearchField label={t('desk.search')} value={searchText} onChange={setSearchText} />
        {!isSearching && <ChoiceChips options={viewOptions} value={view} onChange={setView} />}
      </View>
      <ResourceList
        key={view}
        resource={queue}
        renderItem={(ticket) => (
          <QueueRow
            ticket={ticket}
            now={now}
            isSelected={ticket.id === selectedId}
            onPress={() => onSelect(ticket.id)}
          />
        )}
        empty={{
          icon: isSearching ? 'magnify' : 'inbox-outline',
          message: t(`desk.emptyViews.${isSearching ? 'search' : view}`),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
});
