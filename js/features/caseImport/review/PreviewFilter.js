import {View} from 'react-native';
import {Text} from '../../../components/content/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {Grid} from '../../../components/layout/Layout';
import {formatNumber} from '../../../domain/text/formatting';
import {createStyleHook} from '../../../theme/theme';
import {RADII, SPACING} from '../../../theme/tokens';

const LISTS = [
  {name: 'ready', label: 'Ready', color: 'success'},
  {name: 'duplicates', label: 'In your log', color: 'text'},
  {name: 'problems', label: 'Problems', color: 'error'},
];

/** The row count of each list of `preview`, as tiles that choose the list to show. */
export function PreviewFilter({preview, listName, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Rows to show">
      <Grid columnCount={LISTS.length}>
        {LISTS.map(({name, label, color}) => {
          const rowCount = preview[name].length;
          const isSelected = name === listName;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              label={`${label}: ${formatNumber(rowCount)}`}
              onPress={() => onChange(name)}
              style={[styles.tile, isSelected && styles.selectedTile]}>
              <Text
                variant="subtitle"
                weight="bold"
                color={rowCount > 0 ? color : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {formatNumber(rowCount)}
              </Text>
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'primary' : 'textMuted'}
                align="center">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Grid>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: {borderColor: colors.brand, backgroundColor: colors.selectedBackground},
}));
