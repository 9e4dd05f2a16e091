import {useState} from 'react';
import {Button} from '../../../components/controls/Button';
import {formatNumber} from '../../../domain/text/formatting';

/** Renders `pageSize` of `notices` at a time, because a restore of the server can create hundreds. */
export function ConflictList({notices, pageSize, renderNotice}) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const hiddenCount = notices.length - visibleCount;
  return (
    <>
      {notices.slice(0, visibleCount).map(renderNotice)}
      {hiddenCount > 0 && (
        <Button
          label={`Show more (${formatNumber(hiddenCount)} left)`}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </>
  );
}
