import {useState} from 'react';
import {useApiQuery} from '../../api/hooks';
import {Thumbnail} from '../../components/content/Thumbnail';
import {Button} from '../../components/controls/Button';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {RowGroup} from '../../components/layout/Card';
import {Row} from '../../components/layout/Layout';
import {ListRow} from '../../components/lists/ListRow';
import {MessageCard} from '../../components/status/MessageCard';
import {CancelRequestSheet} from './CancelRequestSheet';
import {ProgramRequestSheet} from './ProgramRequestSheet';

function OpenRequest({request}) {
  const cancelRequest = useApiMutation('DELETE', '/program-requests');
  const [isCancellationOpen, setIsCancellationOpen] = useState(false);
  return (
    <MessageCard
      icon="clock-outline"
      tone="warning"
      title="Waiting for the Plana team"
      message={`You asked for ${request.name}. We’ll answer at ${request.user.email}.`}>
      <Row>
        <Button isCompact label="Cancel request" variant="subtle" onPress={() => setIsCancellationOpen(true)} />
      </Row>
      {isCancellationOpen && (
        <CancelRequestSheet
          message={`The Plana team won’t add ${request.name}. You can ask again.`}
          onConfirm={() => cancelRequest({}, 'Request canceled')}
          onDismiss={() => setIsCancellationOpen(false)}
        />
      )}
    </MessageCard>
  );
}

/** The user's open request for an unlisted program, or the way to make one. */
export function ProgramRequestCard() {
  const request = useApiQuery('/program-requests').currentData?.items[0];
  const [isFormOpen, setIsFormOpen] = useState(false);
  return (
    <>
      {request ? (
        <OpenRequest request={request} />
      ) : (
        <RowGroup>
          <ListRow
            leading={<Thumbnail icon="plus" />}
            title="Program not listed?"
            subtitle="Ask the Plana team to add it"
            onPress={() => setIsFormOpen(true)}
          />
        </RowGroup>
      )}
      {isFormOpen && <ProgramRequestSheet onDismiss={() => setIsFormOpen(false)} />}
    </>
  );
}
