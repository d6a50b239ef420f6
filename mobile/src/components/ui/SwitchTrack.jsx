import { Switch } from 'react-native-paper';

/** The platform's own switch. */
export function SwitchTrack({ value, disabled, onChange }) {
  return <Switch value={value} disabled={disabled} onValueChange={onChange} />;
}
