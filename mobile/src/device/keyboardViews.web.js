// A browser resizes or scrolls the page for its keyboard, so plain views stay clear of it.
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';
