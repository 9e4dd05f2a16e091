import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Row, Stack} from '../../components/Layout';
import {Text} from '../../components/Text';
import {Thumbnail} from '../../components/Thumbnail';

export function MessageCard({icon, tone, title, message, children}) {
  return (
    <Card>
      <Row gap="md" style={styles.heading}>
        <Thumbnail icon={icon} tone={tone} />
        <Stack fill gap="none">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({heading: {alignItems: 'flex-start'}});
