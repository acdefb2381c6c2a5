/** Android's back button leads from the days to their month before it leaves the tab. */
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useBackToMonth(showMonth: (() => void) | null): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !focused || !showMonth) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      showMonth();
      return true;
    });
    return () => listener.remove();
  }, [focused, showMonth]);
}
