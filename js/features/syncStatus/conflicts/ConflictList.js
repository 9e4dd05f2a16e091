import {NextPageButton} from '../../../components/lists/NextPageButton';
import {usePagedItems} from '../../../components/lists/usePagedItems';

/** Renders `pageSize` of `notices` at a time, because a restore of the server can create hundreds. */
export function ConflictList({notices, pageSize, renderNotice}) {
  const pages = usePagedItems(notices, {pageSize});
  return (
    <>
      {pages.items.map(renderNotice)}
      <NextPageButton pages={pages} />
    </>
  );
}
