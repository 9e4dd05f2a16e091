import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {RowGroupItem} from '../../components/layout/Card';
import {Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {VirtualList} from '../../components/lists/VirtualList';
import {resolveGroup} from '../../domain/caseImport/analysis';
import {formatCount} from '../../domain/text/formatting';
import {SPACING} from '../../theme/tokens';
import {DateOrderField} from './DateOrderField';
import {StepHeading} from './StepHeading';
import {ValueGroupRow} from './ValueGroupRow';
import {ValueSheet} from './ValueSheet';

const getItemKey = ({group}) => group.key;
const isMatchedAutomatically = (group) => resolveGroup(group, {}) !== null;

/** Lists the groups that need a choice first. A choice does not move its group, so the list keeps its position. */
function listItems(groups) {
  const sections = {
    'Your choice': groups.filter((group) => !isMatchedAutomatically(group)),
    'Matched for you': groups.filter(isMatchedAutomatically),
  };
  return Object.entries(sections).flatMap(([heading, sectionGroups]) =>
    sectionGroups.map((group, index) => ({
      group,
      heading,
      isFirst: index === 0,
      isLast: index === sectionGroups.length - 1,
    })),
  );
}

export function ValuesStep({wizard: {analysis, choices, dateOrder, setChoice, setDateOrder, confirmValues}}) {
  const {groups, ambiguousCell} = analysis;
  const [openGroup, setOpenGroup] = useState(null);
  const items = useMemo(() => listItems(groups), [groups]);
  const unansweredCount = groups.filter((group) => !isMatchedAutomatically(group) && !(group.key in choices)).length;
  const isDateOrderMissing = ambiguousCell !== null && dateOrder === null;

  const renderItem = ({item: {group, heading, isFirst, isLast}}) => (
    <View>
      {isFirst && (
        <Text
          variant="caption"
          weight="semibold"
          color="textMuted"
          role="heading"
          aria-level={3}
          style={styles.heading}>
          {heading}
        </Text>
      )}
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <ValueGroupRow group={group} choices={choices} onPress={() => setOpenGroup(group)} />
      </RowGroupItem>
    </View>
  );
  const header = (
    <Stack>
      <StepHeading
        stepNumber={2}
        title="Match the values"
        message={
          unansweredCount > 0
            ? `${formatCount(unansweredCount, 'value')} to match, once for all rows.`
            : 'Nothing is left to match. Select a value to change it.'
        }
      />
      {ambiguousCell && <DateOrderField ambiguousCell={ambiguousCell} dateOrder={dateOrder} onChange={setDateOrder} />}
    </Stack>
  );
  const footer = (
    <Stack fill>
      <Button
        label={isDateOrderMissing ? 'Choose a date to continue' : 'Next: Review'}
        trailingIcon={isDateOrderMissing ? undefined : 'arrow-right'}
        variant={unansweredCount > 0 ? 'outlined' : 'filled'}
        isDisabled={isDateOrderMissing}
        onPress={confirmValues}
      />
    </Stack>
  );
  return (
    <Screen title="Import cases" isScrollable={false} footer={footer}>
      <VirtualList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        ListHeaderComponent={header}
        bottomSpace={SPACING.xl}
      />
      {openGroup && (
        <ValueSheet
          group={openGroup}
          option={resolveGroup(openGroup, choices)}
          onSelect={(option) => setChoice(openGroup, option)}
          onDismiss={() => setOpenGroup(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.lg, paddingBottom: SPACING.sm},
});
