import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { seesFigures } from '../../../../domain/counts/stockCount';
import { BarcodeScanner } from '../../../components/BarcodeScanner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { dotted } from '../../../components/list/RecordCard';
import { Screen } from '../../../components/Screen';
import { useFormat, useRole } from '../../../hooks/useCompany';
import { CountingNotices } from './CountingNotices';
import { CountingSheets } from './CountingSheets';
import { CurrentLine } from './CurrentLine';
import { NearbyLines, NoLineLeft } from './NearbyLines';
import { progressText } from './Progress';
import { useUnsentEntries } from './useCount';

export function CountingScreen({ count, counter, staleSince }) {
  const [navigation, format] = [useNavigation(), useFormat()];
  const showsFigures = seesFigures(count, useRole());
  const { list } = counter;
  const key = useStore(counter.store, (state) => state.key);
  const filter = useStore(counter.store, (state) => state.filter);
  const { waiting } = useUnsentEntries(count.id);
  const [sheet, setSheet] = useState(null);
  const [isScanning, setScanning] = useState(false);
  const input = useRef(null);
  const line = list.line(key);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // Leaving the screen enters what was typed.
  useFocusEffect(useCallback(() => counter.settle, [counter]));

  // A line looks uncounted until its entry is stored, so wait for that before starting on another.
  const isIdle = useStore(counter.store, (state) => !line && !state.storing);
  const firstKey = isIdle && list.after(null, filter)[0];
  useLayoutEffect(() => {
    if (firstKey) counter.goTo(firstKey);
  }, [counter, firstKey]);

  const isInSight = useIsFocused() && !sheet;
  useEffect(() => {
    if (isScanning) Keyboard.dismiss();
    else if (isInSight) input.current?.focus();
  }, [key, isInSight, isScanning]);

  function next() {
    counter.next();
    input.current?.focus();
  }

  function scan(code) {
    counter.scan(code);
    setScanning(Boolean(counter.store.getState().addsOne));
  }

  const review = () => counter.settle() && navigation.push('stock-counts/review', { id: count.id });
  const footer = (
    <Row>
      {showsFigures && (
        <Button label="Review" kind={line ? 'tinted' : 'main'} grow={!line} onPress={review} />
      )}
      {line && <Button label="Next" kind="main" grow onPress={next} />}
    </Row>
  );
  const actions = [
    { icon: 'magnify', label: 'Find a line', onPress: () => setSheet({ name: 'lines' }) },
    {
      icon: isScanning ? 'camera-off-outline' : 'barcode-scan',
      label: isScanning ? 'Close the camera' : 'Scan',
      onPress: () => setScanning(!isScanning),
    },
    { icon: 'dots-vertical', label: 'More', onPress: () => counter.settle() && setSheet({ name: 'more' }) },
  ];
  return (
    <Screen
      title={count.number}
      subtitle={dotted(progressText(list.tally, format), waiting.length && `${waiting.length} unsent`)}
      footer={(line || showsFigures) && footer}
      {...{ actions, staleSince }}
    >
      {isScanning && isInSight && <BarcodeScanner onScan={scan} />}
      {line ? (
        <CurrentLine
          {...{ counter, line, input }}
          onDetails={() => counter.settle() && setSheet({ name: 'line' })}
        />
      ) : (
        <NoLineLeft {...{ list, filter, showsFigures }} onFound={() => setSheet({ name: 'found' })} />
      )}
      <CountingNotices {...{ count, counter }} onFound={(code) => setSheet({ name: 'found', code })} />
      <NearbyLines {...{ counter, filter, showsFigures }} currentKey={key} />
      {sheet && <CountingSheets {...{ count, counter, line, sheet, showsFigures }} onSwitch={setSheet} />}
    </Screen>
  );
}
