/**
 * Everything that Today doesn't need loads after it, as one chunk. It has to be one: Metro moves
 * what two chunks share into a third, and loads that at launch.
 */
import { useLocalSearchParams } from 'expo-router';
import { createElement, useEffect } from 'react';
import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { create } from 'zustand';

import { Trouble } from '../ui/blank';
import type * as LaterParts from './later-parts';

type Parts = typeof LaterParts;

const useParts = create<{ parts?: Parts; failed: boolean }>(() => ({ failed: false }));

export function loadLaterParts(): void {
  import('./later-parts').then(
    (parts) => useParts.setState({ parts, failed: false }),
    () => useParts.setState({ failed: true }),
  );
}

/** A component from `later-parts`, by name. Unlike `lazy`, it draws at once when the chunk is there. */
export function later<Name extends keyof Parts>(
  name: Name,
): ComponentType<ComponentProps<Parts[Name]>> {
  return function Later(props): ReactNode {
    const { parts, failed } = useParts();
    useEffect(() => {
      if (!parts) loadLaterParts();
    }, [parts]);
    if (parts) return createElement(parts[name] as ComponentType<object>, props as object);
    return (
      failed && <Trouble text="Couldn’t load this part of the app." onRetry={loadLaterParts} />
    );
  };
}

/** A route that shows a screen from `later-parts`, with the address's parameters as its props. */
export function laterRoute(name: Extract<keyof Parts, `${string}Screen`>): ComponentType {
  const Screen = later(name) as ComponentType<object>;
  return function LaterRoute(): ReactNode {
    // A parameter that is given twice arrives as a list, and counts as not given.
    const params = Object.entries(useLocalSearchParams()).filter(
      ([, value]) => typeof value === 'string',
    );
    return <Screen {...Object.fromEntries(params)} />;
  };
}
