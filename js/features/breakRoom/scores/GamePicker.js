import {Text} from '../../../components/content/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {Row} from '../../../components/layout/Layout';
import {createStyleHook, useIsWideLayout} from '../../../theme/theme';
import {RADII, SPACING} from '../../../theme/tokens';
import {GAMES} from '../games';
import {GamePreview} from '../scenes/EyeField';

export function GamePicker({gameId, onChange}) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <Row role="radiogroup" aria-label="Game" style={styles.group}>
      {GAMES.map((game) => {
        const isSelected = game.id === gameId;
        return (
          <Touchable
            key={game.id}
            role="radio"
            label={game.title}
            aria-checked={isSelected}
            onPress={() => onChange(game.id)}
            style={[styles.option, isWide && styles.wideOption, isSelected && styles.selected]}>
            <GamePreview game={game} size={52} />
            <Text
              variant={isWide ? 'body' : 'caption'}
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'primary' : 'text'}
              align="center"
              style={styles.label}>
              {game.title}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  group: {alignItems: 'stretch'},
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideOption: {flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.sm},
  selected: {borderColor: colors.brand, backgroundColor: colors.selectedBackground},
  label: {flexShrink: 1},
}));
