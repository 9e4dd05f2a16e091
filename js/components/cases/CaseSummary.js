import {formatDateWithDayName} from '../../domain/text/formatting';
import {CASE_ROLE_LABELS} from '../../domain/text/labels';
import {Text} from '../content/Text';
import {CategoryThumbnail} from '../content/Thumbnail';
import {Card, RowGroup} from '../layout/Card';
import {Row, Stack} from '../layout/Layout';
import {ValueRow} from '../lists/ListRow';
import {CASE_FIELD_ICONS} from './fieldIcons';

/** All fields of a case, read-only. `procedure` is `{name, category}`. `children` follow the diagnosis. */
export function CaseSummary({record, procedure, locationName, today, children}) {
  return (
    <>
      <Card>
        <Row gap="md">
          <CategoryThumbnail category={procedure.category} />
          <Stack fill gap="none">
            <Text variant="subtitle" role="heading" aria-level={2}>
              {procedure.name}
            </Text>
            <Text color="textMuted">{record.diagnosis}</Text>
          </Stack>
        </Row>
        {children}
      </Card>
      <RowGroup>
        <ValueRow icon={CASE_FIELD_ICONS.role} label="Role" value={CASE_ROLE_LABELS[record.role]} />
        <ValueRow icon={CASE_FIELD_ICONS.locationId} label="Location" value={locationName} placeholder="Unknown" />
        <ValueRow icon={CASE_FIELD_ICONS.attendingName} label="Attending" value={record.attendingName} />
        <ValueRow
          icon={CASE_FIELD_ICONS.surgeryDate}
          label="Date"
          value={formatDateWithDayName(record.surgeryDate, today)}
        />
        <ValueRow
          icon={CASE_FIELD_ICONS.patientCode}
          label="Patient code"
          value={record.patientCode}
          placeholder="None"
        />
      </RowGroup>
    </>
  );
}
