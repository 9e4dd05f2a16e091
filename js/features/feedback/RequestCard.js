import {Divider} from 'react-native-paper';
import {StepBadges} from '../../components/cases/StepBadges';
import {Text} from '../../components/content/Text';
import {Avatar} from '../../components/content/Thumbnail';
import {Card} from '../../components/layout/Card';
import {Row, Stack} from '../../components/layout/Layout';
import {formatRelativeDate, joinDetails} from '../../domain/text/formatting';
import {CASE_ROLE_LABELS, EYE_LABELS} from '../../domain/text/labels';

/** The case of a request. The request of an answer link has no diagnosis or patient code. */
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
            {joinDetails(request.procedure.name, EYE_LABELS[request.eye], CASE_ROLE_LABELS[request.role], surgeryDate)}
          </Text>
          {request.diagnosis && (
            <Text variant="caption" color="textMuted">
              {joinDetails(request.diagnosis, request.patientCode)}
            </Text>
          )}
          {request.dayCaseCount > 1 && (
            <Text variant="caption" weight="medium" color="primary">
              Case {request.dayCaseNumber} of {request.dayCaseCount} logged with you that day
            </Text>
          )}
        </Stack>
      </Row>
      <StepBadges stepKeys={request.stepKeys} />
      {Boolean(request.note) && (
        <>
          <Divider bold />
          <Text>“{request.note}”</Text>
        </>
      )}
    </Card>
  );
}
