import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { placeKey, seesFigures } from '../../../../domain/counts/stockCount';
import { OnlineButton } from '../../../components/Button';
import { PagedList } from '../../../components/list/PagedList';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useRole } from '../../../hooks/useCompany';
import { usePages, useRead } from '../../../hooks/useRead';
import { useOnline } from '../../../stores/connection';
import { FinalizeSheet } from './FinalizeSheet';
import { LineSheet } from './LineSheet';
import { RefusedEntries } from './RefusedEntries';
import { AboutCount, DifferenceCard, ReviewSummary } from './ReviewCards';
import { useUnsentEntries } from './useCount';

const NO_DIFFERENCES = {
  icon: 'check-all',
  tone: 'success',
  title: 'No differences',
  text: 'There is nothing to post.',
};

/** Once finalized, this screen is the report, and Back should not lead to a second one. */
function withoutCountingScreen(state) {
  const routes = state.routes.filter(({ name }) => name !== 'stock-counts/view');
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

function Review({ count, navigation }) {
  const isOpen = count.status === 'open';
  const unsent = useUnsentEntries(count.id).length;
  // The last entries may still be on their way as the screen opens.
  const isSending = useOnline() && unsent > 0;
  const pages = usePages(`/stock-counts/${count.id}/review`, {}, { enabled: !isSending });
  const review = pages.data;
  const [openKey, setOpenKey] = useState(null);
  const [isAsking, setAsking] = useState(false);
  const openLine = pages.items?.find((line) => placeKey(line) === openKey);

  const finalize = (
    <OnlineButton
      kind="main"
      label={isSending ? `Sending ${unsent} more…` : 'Finalize'}
      disabled={isSending || !review || !pages.isSettled}
      onPress={() => setAsking(true)}
    />
  );
  return (
    <Screen
      title={count.number}
      subtitle={isOpen ? 'Review' : 'Variance report'}
      staleSince={pages.staleSince}
      scroll={false}
      footer={isOpen && finalize}
    >
      <PagedList
        pages={pages}
        keyOf={placeKey}
        header={review && <ReviewSummary count={count} review={review} />}
        renderItem={(line) => <DifferenceCard line={line} onPress={() => setOpenKey(placeKey(line))} />}
        empty={NO_DIFFERENCES}
      />
      {openLine && <LineSheet count={count} line={openLine} onClose={() => setOpenKey(null)} />}
      {isAsking && (
        <FinalizeSheet
          count={count}
          review={review}
          onClose={() => setAsking(false)}
          onDone={() => navigation.dispatch(withoutCountingScreen)}
        />
      )}
    </Screen>
  );
}

/** What finalizing would post or, for a closed count, what came of it. */
export function ReviewScreen({ navigation, route }) {
  const role = useRole();
  const read = useRead(`/stock-counts/${route.params.id}`, { lines: false });
  const count = read.data;
  if (!count) return <Screen title="Stock count" read={read} />;
  const isCancelled = count.status === 'cancelled';
  if (!isCancelled && seesFigures(count, role)) return <Review count={count} navigation={navigation} />;
  return (
    <Screen title={count.number} subtitle="Stock count" read={read}>
      <RefusedEntries countId={count.id} />
      <AboutCount count={count} />
      <Notice>
        {isCancelled ? 'Nothing was posted.' : 'Only owners and admins see the result of a blind count.'}
      </Notice>
    </Screen>
  );
}
