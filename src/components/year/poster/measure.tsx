/** The image is designed in its own pixels, and drawn at any size by one factor. */
import { createContext, use } from 'react';
import type { ComponentProps, ReactNode } from 'react';

import { poster } from '@/theme/year-scales';

import { Text } from '../../ui/text';

/** The layout length of one pixel of the image. */
export const PixelContext = createContext(1);

/** Gives a function that turns a style's lengths from the image's pixels into layout lengths. */
export function useScaled(): <Lengths extends Record<string, number>>(lengths: Lengths) => Lengths {
  const pixel = use(PixelContext);
  return (lengths) =>
    Object.fromEntries(
      Object.entries(lengths).map(([name, length]) => [name, length * pixel]),
    ) as typeof lengths;
}

type Props = Omit<ComponentProps<typeof Text>, 'style'> & { size: number };

/** Text that ignores the system's text size. Its `variant` gives only the weight. */
export function PosterText({ size, ...rest }: Props): ReactNode {
  const lettering = useScaled()({ fontSize: size, lineHeight: size * poster.leading });
  return <Text allowFontScaling={false} style={lettering} {...rest} />;
}
