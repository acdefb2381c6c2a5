/** Whether days show as a list: the owner's choice, or else what their text size or screen reader calls for. */
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useFlag } from '@/lib/store';
import { useTextScale } from '@/theme';
import { LIST_TEXT } from '@/theme/calendar-scales';

export function useListChoice(): boolean {
  const [reading, setReading] = useState(false);
  useEffect(() => {
    // A browser can't tell, and always answers yes.
    if (Platform.OS === 'web') return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setReading, () => {});
    const listener = AccessibilityInfo.addEventListener('screenReaderChanged', setReading);
    return () => listener.remove();
  }, []);
  const largeText = useTextScale() >= LIST_TEXT;
  return useFlag('calendarAsList') ?? (reading || largeText);
}
