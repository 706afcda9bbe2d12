import { observer } from 'mobx-react-lite';
import { Notice } from '../../../components/Notice';
import { SourceLine } from '../../../components/SourceLine';
import { useStores } from '../../../hooks/useStores';
import { describeUnpublishedRosters } from '../describeResults';

export const SearchFooter = observer(function SearchFooter() {
  const { response, beaches } = useStores().search;
  const unpublishedText = response && describeUnpublishedRosters(response);
  return (
    <>
      {unpublishedText && (
        <Notice icon="calendar-question-outline" title={unpublishedText} />
      )}
      <SourceLine beaches={beaches} />
    </>
  );
});
