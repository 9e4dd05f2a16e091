import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {RowGroupItem} from '../../../components/layout/Card';
import {Stack} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {VirtualList} from '../../../components/lists/VirtualList';
import {resolveGroup} from '../../../domain/caseImport/matching/match';
import {formatCount} from '../../../domain/text/formatting';
import {SPACING} from '../../../theme/tokens';
import {StepHeading} from '../StepHeading';
import {QuestionField} from './QuestionField';
import {describeGroup, ValueGroupRow} from './ValueGroupRow';
import {ValueSheet} from './ValueSheet';

const getItemKey = ({group}) => group.key;
const isMatchedAutomatically = (group) => group.confidence === 'certain';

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

function describeTask(openCount, suggestionCount) {
  if (openCount > 0) {
    return `${formatCount(openCount, 'choice')} to make, once for all rows.`;
  }
  return suggestionCount > 0
    ? `Check ${formatCount(suggestionCount, 'suggestion')}. Select any value to change it.`
    : 'Nothing is left to match. Select a value to change it.';
}

export function ValuesStep({wizard: {analysis, answers, choices, setAnswer, setChoice, confirmValues}}) {
  const {groups, questions} = analysis;
  const [openGroup, setOpenGroup] = useState(null);
  const items = useMemo(() => listItems(groups), [groups]);
  const countGroups = (confidence) =>
    groups.filter((group) => group.confidence === confidence && !(group.key in choices)).length;
  const openQuestionCount = questions.filter(({answer}) => answer === null).length;
  const openCount = countGroups('open') + openQuestionCount;
  const suggestionCount = countGroups('suggested') + questions.filter(({key}) => !(key in answers)).length;
  // Only a question about dates has no proposed answer.
  const isDateMissing = openQuestionCount > 0;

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
    <Stack gap="lg">
      <StepHeading stepNumber={2} title="Match the values" message={describeTask(openCount, suggestionCount)} />
      {questions.map((question) => (
        <QuestionField key={question.key} question={question} onAnswer={setAnswer} />
      ))}
    </Stack>
  );
  const footer = (
    <Stack fill>
      <Button
        label={isDateMissing ? 'Choose a date to continue' : 'Next: Review'}
        trailingIcon={isDateMissing ? undefined : 'arrow-right'}
        variant={openCount > 0 ? 'outlined' : 'filled'}
        isDisabled={isDateMissing}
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
          field={openGroup.field}
          title={describeGroup(openGroup)}
          cells={openGroup.cells}
          candidates={openGroup.candidates}
          skipLabel={`Skip ${formatCount(openGroup.rowCount, 'row')}`}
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
