import { Alert } from 'react-native';
import type { Dialogs } from '../ports/dialogs';

export const deviceDialogs: Dialogs = {
  confirmAction: ({ title, message, confirmLabel, cancelLabel, confirmStyle = 'destructive' }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: confirmStyle, onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),

  showMessage: (message) => Alert.alert(message),
};
