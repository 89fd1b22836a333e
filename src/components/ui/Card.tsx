import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';

interface CardProps {
  children: ReactNode;
  isHero?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isHero, style }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isHero && styles.hero, style]}>{children}</View>;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of Rows with dividers between them. For a list that can grow long, use ListScreen. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.rowGroup}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  hero: { gap: SPACING.lg, borderRadius: RADIUS.hero },
  rowGroup: { gap: 0, paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
