import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Icon} from '../../components/content/Icon';
import {Text} from '../../components/content/Text';
import {Touchable} from '../../components/controls/Touchable';
import {GradientBackground} from '../../components/layout/GradientBackground';
import {Stack} from '../../components/layout/Layout';
import {getInitials} from '../../domain/text/attendingNames';
import {getAccountRoleLabel} from '../../domain/text/labels';
import {selectAccount} from '../../sync/accountSelectors';
import {useTheme} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';

/** The user's name, role and program. With `onPress`, it is a button that opens the profile. */
export function ProfileCard({onPress}) {
  const {colors} = useTheme();
  const account = useSelector(selectAccount);
  const {displayName} = account.user;
  const content = (
    <>
      <GradientBackground />
      <View aria-hidden style={[styles.avatar, {backgroundColor: colors.onGradientMuted}]}>
        <Text variant="subtitle" weight="bold" color="gradientEnd" allowFontScaling={false}>
          {getInitials(displayName)}
        </Text>
      </View>
      <Stack fill gap="none">
        <Text variant="subtitle" color="onGradient">
          {displayName}
        </Text>
        <Text variant="caption" weight="semibold" color="onGradientMuted">
          {getAccountRoleLabel(account)}
        </Text>
        {account.membership?.status === 'active' && (
          <Text variant="caption" color="onGradientMuted">
            {account.program.name}
          </Text>
        )}
      </Stack>
    </>
  );

  if (!onPress) {
    return <View style={styles.card}>{content}</View>;
  }
  return (
    <Touchable accessibilityHint="Opens your profile" onPress={onPress} style={styles.card}>
      {content}
      <Icon name="chevron-right" color="onGradient" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    overflow: 'hidden',
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  avatar: {width: 52, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill},
});
