import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {Grid, Row} from '../../components/layout/Layout';
import {Section} from '../../components/layout/Section';
import {MessageCard} from '../../components/status/MessageCard';
import {formatLocalDate, joinDetails} from '../../domain/text/formatting';
import {useIsWideLayout} from '../../theme/theme';
import {DirectorRow} from './ProgramCard';

function RequestCard({request, openSheet}) {
  const {name, user} = request;
  return (
    <MessageCard
      icon="hospital-building"
      tone="warning"
      title={name}
      message={`${user.displayName} asked on ${formatLocalDate(request.createdAt)}\n${user.email}`}
      style={styles.card}>
      <DirectorRow name={request.directorName} details={joinDetails('Director', request.directorEmail)} />
      <Row wrap>
        <Button
          isCompact
          label="Review"
          accessibilityLabel={`Review ${name}`}
          variant="outlined"
          onPress={() => openSheet('create', {request})}
        />
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${name}`}
          variant="text"
          onPress={() => openSheet('decline', {request})}
        />
      </Row>
    </MessageCard>
  );
}

export function ProgramRequests({requests, openSheet}) {
  const isWide = useIsWideLayout();
  return (
    <Section title={joinDetails('Requested', requests.length)}>
      <Grid columnCount={isWide ? 2 : 1} gap={isWide ? 'lg' : 'md'}>
        {requests.map((request) => (
          <RequestCard key={request.id} request={request} openSheet={openSheet} />
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
