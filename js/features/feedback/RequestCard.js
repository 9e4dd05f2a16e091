import {Divider} from 'react-native-paper';
import {Card} from '../../components/Card';
import {Row, Stack} from '../../components/Layout';
import {Text} from '../../components/Text';
import {Avatar} from '../../components/Thumbnail';
import {formatRelativeDate, joinDetails} from '../../domain/formatting';
import {CASE_ROLE_LABELS} from '../../domain/labels';

/** Reminds an attending of the case. The request of an answer link has no diagnosis or patient code. */
export function RequestCard({request, today}) {
  const surgeryDate = formatRelativeDate(request.surgeryDate, today);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={request.fellowName} />
        <Stack fill gap="none">
          <Text weight="semibold" role="heading" aria-level={2}>
            {request.fellowName}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(request.procedureName, CASE_ROLE_LABELS[request.role], surgeryDate)}
          </Text>
          {request.diagnosis && (
            <Text variant="caption" color="textMuted">
              {joinDetails(request.diagnosis, request.patientCode)}
            </Text>
          )}
        </Stack>
      </Row>
      {Boolean(request.note) && (
        <>
          <Divider bold />
          <Text>“{request.note}”</Text>
        </>
      )}
    </Card>
  );
}
