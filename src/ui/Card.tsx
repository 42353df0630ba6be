import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, useTheme, type ColorToken } from './theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface. */
export function Card({ children, style }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}>
      {children}
    </View>
  );
}

interface CardRowProps extends CardProps {
  isFirst: boolean;
  isLast: boolean;
  background?: ColorToken;
}

/** One row of a card, for virtualized lists, whose rows have no common parent. */
export function CardRow({
  children,
  isFirst,
  isLast,
  background = 'surface',
  style,
}: CardRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: colors[background], borderColor: colors.border },
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** A card with one divided row for each child. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 8, borderWidth: 1, borderRadius: RADIUS.card },
  row: { borderLeftWidth: 1, borderRightWidth: 1, borderTopWidth: 1 },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
