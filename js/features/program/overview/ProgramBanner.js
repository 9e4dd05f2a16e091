import {StyleSheet} from 'react-native';
import {useApiQuery} from '../../../api/hooks';
import {Text} from '../../../components/content/Text';
import {Card} from '../../../components/layout/Card';
import {GradientBackground} from '../../../components/layout/GradientBackground';
import {Row, Stack} from '../../../components/layout/Layout';
import {groupMembers} from '../members/memberGroups';

const COUNTED_GROUPS = ['Fellows', 'Faculty', 'Alumni'];

/** The program's `name` and its member counts. */
export function ProgramBanner({name}) {
  const members = useApiQuery('/program/members').currentData?.items;
  const groups = groupMembers(members ?? []);
  return (
    <Card style={styles.card}>
      <GradientBackground />
      <Row wrap spread gap="md">
        <Text variant="subtitle" weight="bold" color="onGradient" style={styles.name}>
          {name}
        </Text>
        <Row wrap gap="xxl" style={styles.counts}>
          {COUNTED_GROUPS.map((title) => (
            <Stack accessible key={title} gap="none">
              <Text variant="title" color="onGradient">
                {members ? (groups.get(title)?.length ?? 0) : '–'}
              </Text>
              <Text variant="caption" color="onGradientMuted">
                {title}
              </Text>
            </Stack>
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden', paddingHorizontal: 20},
  name: {flexGrow: 1, flexShrink: 1, flexBasis: 280},
  counts: {flexShrink: 1},
});
