import { Alert } from 'react-native';
import type { DialogService } from '../services';

export const deviceDialogs: DialogService = {
  confirmDeletion: (title, message) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
          { text: 'Delete', style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
