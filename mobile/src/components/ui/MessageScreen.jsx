import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** A screen that only says why it has nothing to show. Other props are those of EmptyState. */
export function MessageScreen({ title, hasBackButton, ...props }) {
  return (
    <Screen title={title} hasBackButton={hasBackButton}>
      <ScrollContent>
        <EmptyState {...props} />
      </ScrollContent>
    </Screen>
  );
}
