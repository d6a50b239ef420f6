// On a phone, FlashList's cells need no more than a view.
export { View as ListCell } from 'react-native';
