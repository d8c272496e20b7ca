import { Alert } from 'react-native';

import type { Dialogs } from '../types/dialogs';

export const dialogs: Dialogs = {
  tell: ({ title, message }) => Alert.alert(title, message),

  confirm: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
