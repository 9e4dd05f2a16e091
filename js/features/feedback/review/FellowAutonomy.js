import {useApiQuery} from '../../../api/hooks';
import {Pill, PillScroller} from '../../../components/controls/Pill';
import {Section} from '../../../components/layout/Section';
import {QueryContent} from '../../../components/status/QueryContent';
import {SkeletonCard} from '../../../components/status/Skeleton';
import {formatNumber, joinDetails} from '../../../domain/text/formatting';
import {RatedGroupCards} from '../charts/GroupCards';

function FellowRatings({filter, onSelectGroup}) {
  const query = useApiQuery('/feedback/review/ratings', {query: filter});
  return (
    <QueryContent query={query} skeleton={<SkeletonCard height={86} />}>
      {({items}) => <RatedGroupCards ratings={items} onSelectGroup={onSelectGroup} />}
    </QueryContent>
  );
}

/** The ratings that match `filter`, for one of `fellows` at a time, because fellows are at different stages. */
export function FellowAutonomy({fellows, chosenId, filter, onChoose, onChangeFilter}) {
  const fellow = fellows.find(({id}) => id === chosenId) ?? fellows[0];
  return (
    <Section title={`Autonomy: ${fellow.name}`}>
      {fellows.length > 1 && (
        <PillScroller>
          {fellows.map(({id, name, answerCount}) => (
            <Pill
              key={id}
              label={joinDetails(name, formatNumber(answerCount))}
              isSelected={id === fellow.id}
              onPress={() => onChoose(id)}
            />
          ))}
        </PillScroller>
      )}
      <FellowRatings
        // A refresh that changes the count also reloads the ratings.
        key={fellow.answerCount}
        filter={{...filter, fellowId: fellow.id}}
        onSelectGroup={(group) => onChangeFilter({fellowId: fellow.id, group})}
      />
    </Section>
  );
}
