/** A white panel with a hairline border. */
import { Children, Fragment, isValidElement } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { corner, size, space, themed } from '@/theme';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...rest} />;
}

/** A card of rows, with a line between each two. */
export function RowCard({ style, children, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  card: {
    backgroundColor: palette.panel,
    borderRadius: corner.card,
    borderWidth: size.line,
    borderColor: palette.hairline,
  },
  padded: { padding: space.lg, gap: space.sm },
  divider: { height: size.line, marginHorizontal: space.lg, backgroundColor: palette.hairline },
}));
