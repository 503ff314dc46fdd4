import { Screen } from '../../../components/Screen';
import { CountingScreen } from './CountingScreen';
import { ReviewScreen } from './ReviewScreen';
import { useCount } from './useCount';

/** An open count is for counting, and a closed one shows its result. */
export function CountScreen({ navigation, route }) {
  const read = useCount(route.params.id);
  if (!read.data) return <Screen title="Stock count" read={read} />;
  if (read.data.status !== 'open') return <ReviewScreen navigation={navigation} route={route} />;
  return <CountingScreen count={read.data} counter={read.counter} staleSince={read.staleSince} />;
}
