import {StyleSheet} from 'react-native';
import {Text} from '../content/Text';
import {Thumbnail} from '../content/Thumbnail';
import {Card} from '../layout/Card';
import {Row, Stack} from '../layout/Layout';

/** A Card headed by a `title` and a `message`, beside a Thumbnail of `icon` or another `leading` element. */
export function MessageCard({icon, tone, leading, title, message, style, children}) {
  return (
    <Card style={style}>
      <Row gap="md" style={styles.heading}>
        {leading ?? <Thumbnail icon={icon} tone={tone} />}
        <Stack fill gap="none">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text selectable variant="caption" color="textMuted">
            {message}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({heading: {alignItems: 'flex-start'}});
