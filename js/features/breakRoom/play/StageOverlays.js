import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {Grid, Row} from '../../../components/layout/Layout';
import {createStyleHook, useIsWideLayout} from '../../../theme/theme';
import {RADII, SPACING} from '../../../theme/tokens';
import {useTimeout} from '../useTimeout';

const COUNTDOWN_START = 3;
const COUNTDOWN_STEP_MS = 700;
// Long enough that a player's last taps do not press a button of the result screen.
const END_DELAY_MS = 1300;

function PanelOverlay({title, children}) {
  const styles = useStyles();
  return (
    <ScrollView alwaysBounceVertical={false} style={StyleSheet.absoluteFill} contentContainerStyle={styles.panelFrame}>
      <Card title={title} style={styles.panel}>
        {children}
      </Card>
    </ScrollView>
  );
}

function TimedMessage({message, durationMs, onFinish}) {
  const styles = useStyles();
  useTimeout(onFinish, durationMs);
  return (
    <View style={[StyleSheet.absoluteFill, styles.messageFrame]}>
      <View style={styles.message}>
        <Text role="alert" variant="display" maxFontSizeMultiplier={1.2}>
          {message}
        </Text>
      </View>
    </View>
  );
}

function Tip({icon, color, text}) {
  return (
    <Row gap="md">
      <Icon name={icon} color={color} />
      <Text style={useStyles().tip}>{text}</Text>
    </Row>
  );
}

export function IntroOverlay({tips, onStart}) {
  const isWide = useIsWideLayout();
  return (
    <PanelOverlay title="How to play">
      <Tip icon="gesture-tap" text={tips.controls} />
      <Tip icon="lightning-bolt-outline" text={tips.combo} />
      <Tip icon="alert-outline" color="warning" text={tips.penalty} />
      {isWide && <Tip icon="keyboard-outline" color="textMuted" text={tips.keyboard} />}
      <Button label="Start" icon="play" onPress={onStart} />
    </PanelOverlay>
  );
}

export function PauseOverlay({onResume, onRestart}) {
  const navigation = useNavigation();
  return (
    <PanelOverlay title="Paused">
      <Button label="Resume" icon="play" onPress={onResume} />
      <Grid columnCount={2}>
        <Button isCompact label="Restart" variant="subtle" onPress={onRestart} />
        <Button isCompact label="Quit" variant="subtle" onPress={navigation.goBack} />
      </Grid>
    </PanelOverlay>
  );
}

export function Countdown({onFinish}) {
  const [count, setCount] = useState(COUNTDOWN_START);
  const finishStep = count > 1 ? () => setCount(count - 1) : onFinish;
  return <TimedMessage key={count} message={count} durationMs={COUNTDOWN_STEP_MS} onFinish={finishStep} />;
}

export function EndMessage({onFinish}) {
  return <TimedMessage message="Time’s up" durationMs={END_DELAY_MS} onFinish={onFinish} />;
}

const useStyles = createStyleHook(({colors}) => ({
  panelFrame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  panel: {width: '100%', maxWidth: 480, borderWidth: 1, borderColor: colors.border},
  tip: {flex: 1},
  messageFrame: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  message: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 88,
    minHeight: 88,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: colors.backdrop,
  },
}));
