import {Divider} from 'react-native-paper';
import {Text} from '../../components/content/Text';
import {Avatar} from '../../components/content/Thumbnail';
import {Card} from '../../components/layout/Card';
import {Row, Stack} from '../../components/layout/Layout';
import {describeOperation} from '../../domain/operations/steps';
import {formatRelativeDate, joinDetails} from '../../domain/text/formatting';
import {CASE_ROLE_LABELS} from '../../domain/text/labels';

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
            {joinDetails(
              describeOperation(request.procedure, request.stepKeys),
              CASE_ROLE_LABELS[request.role],
              surgeryDate,
            )}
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
