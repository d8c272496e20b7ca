import { Alert } from 'react-native';

import { DOUBLE_TAP_MILLIS } from '../rules/doubleTap';
import type { Dialogs } from '../types/dialogs';

export const dialogs: Dialogs = {
  alert: ({ title, message }) => Alert.alert(title, message),

  confirm: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      // The system's dialog can open under the finger, where a double tap would confirm it unread.
      const shownAt = Date.now();
      const confirmIfRead = () => resolve(Date.now() - shownAt >= DOUBLE_TAP_MILLIS);

      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: confirmIfRead },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
