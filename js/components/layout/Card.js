import {Children, Fragment, memo} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {createStyleHook} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {Touchable} from '../controls/Touchable';
import {Row} from './Layout';

/** A padded surface. `title` and `action` form its heading. With `onPress`, the whole card is a button named `label`. */
export function Card({title, action, label, onPress, style, children}) {
  const styles = useStyles();
  const cardStyle = [styles.surface, styles.padded, style];
  const heading = title && (
    <Row spread wrap>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {action}
    </Row>
  );
  if (onPress) {
    return (
      <Touchable label={label} onPress={onPress} style={cardStyle}>
        {heading}
        {children}
      </Touchable>
    );
  }
  return (
    <View style={cardStyle}>
      {heading}
      {children}
    </View>
  );
}

const RowDivider = memo(() => <Divider style={useStyles().divider} />);

/** A card of rows, with a divider between each two. */
export function RowGroup({style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.clipped, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a RowGroup, for a virtualized list that renders each row separately. */
export function RowGroupItem({isFirst, isLast, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({colors, cardShadow}) => ({
  surface: {borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: cardShadow},
  padded: {gap: SPACING.md, padding: SPACING.lg},
  clipped: {overflow: 'hidden'},
  divider: {height: 1, marginHorizontal: SPACING.lg},
  item: {overflow: 'hidden', backgroundColor: colors.surface},
  firstItem: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  lastItem: {borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card},
}));
