import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {SPACING} from '../../theme/tokens';

/** A text button that lines up with the fields of a StepScreen. */
export function StepLink(props) {
  return <Button variant="text" style={styles.link} {...props} />;
}

const styles = StyleSheet.create({link: {alignSelf: 'flex-start', margin: -SPACING.sm}});
