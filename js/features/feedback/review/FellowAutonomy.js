import {useApiQuery} from '../../../api/hooks';
import {Section} from '../../../components/layout/Section';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {QueryContent} from '../../../components/status/QueryContent';
import {SkeletonCard} from '../../../components/status/Skeleton';
import {formatCount} from '../../../domain/text/formatting';
import {RatedGroupCards} from '../charts/GroupCards';

const getPlottedFellow = (fellows, chosenId) => fellows.find(({id}) => id === chosenId) ?? fellows[0];

function FellowRatings({filter, onSelectGroup}) {
  const query = useApiQuery('/feedback/review/ratings', {query: filter});
  return (
    <QueryContent query={query} skeleton={<SkeletonCard height={86} />}>
      {({items}) => <RatedGroupCards ratings={items} onSelectGroup={onSelectGroup} />}
    </QueryContent>
  );
}

/** The ratings that match `filter`, for one of `fellows` at a time, because fellows are at different stages. */
export function FellowAutonomy({fellows, chosenId, filter, onPressChange, onChangeFilter}) {
  const fellow = getPlottedFellow(fellows, chosenId);
  const changeAction = {label: 'Change', accessibilityLabel: 'Change fellow', onPress: onPressChange};
  return (
    <Section title={`Autonomy: ${fellow.name}`} action={fellows.length > 1 && changeAction}>
      <FellowRatings
        // A refresh that changes the count also reloads the ratings.
        key={fellow.answerCount}
        filter={{...filter, fellowId: fellow.id}}
        onSelectGroup={(group) => onChangeFilter({fellowId: fellow.id, group})}
      />
    </Section>
  );
}

/** Chooses the fellow of FellowAutonomy. Other props go to OptionSheet. */
export function PlottedFellowSheet({fellows = [], chosenId, ...props}) {
  const options = fellows.map(({id, name, answerCount}) => ({
    value: id,
    label: name,
    description: formatCount(answerCount, 'answer'),
  }));
  return (
    <OptionSheet {...props} title="Whose autonomy?" options={options} value={getPlottedFellow(fellows, chosenId)?.id} />
  );
}
