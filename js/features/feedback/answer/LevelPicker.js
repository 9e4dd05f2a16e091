import {View} from 'react-native';
import {LevelBars} from '../../../components/charts/LevelBars';
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {Grid, Row, Stack} from '../../../components/layout/Layout';
import {ZWISCH_LEVELS} from '../../../domain/feedback/autonomy';
import {ZWISCH_LEVEL_LABELS} from '../../../domain/text/labels';
import {createStyleHook, useIsWideLayout} from '../../../theme/theme';
import {RADII, SPACING} from '../../../theme/tokens';

const LEVEL_DESCRIPTIONS = {
  show_and_tell: 'You operated and explained',
  active_help: 'You directed each step',
  passive_help: 'The fellow led and you assisted',
  supervision_only: 'You watched and advised when asked',
};

function LevelTile({level, isSelected, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={`${ZWISCH_LEVEL_LABELS[level]}, ${LEVEL_DESCRIPTIONS[level]}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}>
      <Row aria-hidden>
        <LevelBars level={level} />
      </Row>
      <Stack fill gap="none">
        {/* The icon is beside the title, so that choosing a level does not wrap its description. */}
        <Row>
          <Text weight="semibold" color={isSelected ? 'primary' : 'text'} style={styles.title}>
            {ZWISCH_LEVEL_LABELS[level]}
          </Text>
          {isSelected && <Icon name="check-circle" size={18} />}
        </Row>
        <Text variant="caption" color="textMuted">
          {LEVEL_DESCRIPTIONS[level]}
        </Text>
      </Stack>
    </Touchable>
  );
}

export function LevelPicker({value, onChange}) {
  return (
    <View role="radiogroup" aria-label="Autonomy level">
      <Grid columnCount={useIsWideLayout() ? 2 : 1}>
        {ZWISCH_LEVELS.map((level) => (
          <LevelTile key={level} level={level} isSelected={level === value} onPress={() => onChange(level)} />
        ))}
      </Grid>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 9,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: {flex: 1},
  selected: {borderColor: colors.brand, backgroundColor: colors.selectedBackground},
}));
