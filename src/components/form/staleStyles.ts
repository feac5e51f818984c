import { StyleSheet } from 'react-native';

/** For a result that does not match the text in the fields. */
export const staleStyles = StyleSheet.create({
  dimmed: { opacity: 0.4 },
});
