import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While a screen is in a mode such as selecting, Android's back button ends the mode first. */
export function useBackButton(isInMode: boolean, endMode: () => void): void {
  const isFocused = useIsFocused();
  const onBack = useEffectEvent(endMode);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isInMode || !isFocused) return;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isInMode, isFocused]);
}
