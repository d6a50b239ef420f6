import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ResourceView } from './ResourceView';

/** A ResourceView for a whole screen body: `children(data)` returns a ScrollContent or FormContent. */
export function ResourceContent(props) {
  return <ResourceView errorStyle={styles.error} {...props} />;
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SPACING.md, marginTop: SPACING.md },
});
