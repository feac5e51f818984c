import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { Icon } from './Icon';
import { Prose } from './Prose';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={17} color="fail" />
      <Prose role="alert" variant="detail" color="fail" style={styles.message}>
        {message}
      </Prose>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6, paddingVertical: 4 },
  message: { flex: 1 },
});
