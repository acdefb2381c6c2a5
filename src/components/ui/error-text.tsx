/** An error beside what caused it: read out, and scrolled into view, when it appears. */
import { use, useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RevealContext } from './scroller';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function ErrorText({ text, testID }: { text?: string | null; testID?: string }): ReactNode {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  useAnnouncement(text);
  useEffect(() => {
    if (text && view.current) reveal(view.current);
  }, [text, reveal]);
  if (!text) return null;
  return (
    <View ref={view} collapsable={false}>
      <Text role="alert" testID={testID} variant="tag" tone="danger">
        {text}
      </Text>
    </View>
  );
}
