import {StyleSheet} from 'react-native';
import {useApiQuery} from '../../../api/hooks';
import {Text} from '../../../components/content/Text';
import {Card} from '../../../components/layout/Card';
import {GradientBackground} from '../../../components/layout/GradientBackground';
import {Row, Stack} from '../../../components/layout/Layout';
import {groupMembers} from '../members/memberGroups';

/** The counts can overlap: a graduate who joined the faculty is in both. */
function countMembers(members) {
  const groups = groupMembers(members);
  return {
    Fellows: groups.get('Fellows')?.length ?? 0,
    Faculty: groups.get('Faculty')?.length ?? 0,
    Alumni: members.filter(({isAlumnus}) => isAlumnus).length,
  };
}

/** The program's `name` and its member counts. */
export function ProgramBanner({name}) {
  const members = useApiQuery('/program/members').currentData?.items;
  return (
    <Card style={styles.card}>
      <GradientBackground />
      <Row wrap spread gap="md">
        <Text variant="subtitle" weight="bold" color="onGradient" style={styles.name}>
          {name}
        </Text>
        <Row wrap gap="xxl" style={styles.counts}>
          {Object.entries(countMembers(members ?? [])).map(([title, count]) => (
            <Stack accessible role="group" aria-label={members ? `${count} ${title}` : title} key={title} gap="none">
              <Text variant="title" color="onGradient">
                {members ? count : '–'}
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
