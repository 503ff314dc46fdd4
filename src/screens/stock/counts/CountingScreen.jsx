import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { seesFigures } from '../../../../domain/counts/stockCount';
import { dotted } from '../../../../domain/words';
import { BarcodeScanner } from '../../../components/BarcodeScanner';
import { Button, KeyButton } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { useFormat, useRole } from '../../../hooks/useCompany';
import { CountingNotices } from './CountingNotices';
import { CountingSheets } from './CountingSheets';
import { NearbyLines } from './NearbyLines';
import { progressText } from './Progress';
import { TopLine } from './TopLine';
import { useCounterState } from './useCount';

// In a browser a button takes the focus, which would close the number pad.
const keepFocus = (event) => event.preventDefault();

function Overall({ counter }) {
  useCounterState(counter);
  const { unsentCount } = counter.copy;
  return dotted(progressText(counter.list.tally, useFormat()), unsentCount && `${unsentCount} unsent`);
}

export function CountingScreen({ count, counter, staleSince }) {
  const navigation = useNavigation();
  const showsFigures = seesFigures(count, useRole());
  const hasLine = useStore(counter.store, ({ key }) => Boolean(counter.list.line(key)));
  const [sheet, setSheet] = useState(null);
  const [isScanning, setScanning] = useState(false);
  const isInSight = useIsFocused() && !sheet;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // Leaving the screen enters what was typed.
  useFocusEffect(useCallback(() => counter.settle, [counter]));

  function toggleCamera() {
    Keyboard.dismiss();
    setScanning(!isScanning);
  }

  function scan(code) {
    counter.scan(code);
    setScanning(Boolean(counter.store.getState().addsOne));
  }

  const review = () => counter.settle() && navigation.push('stock-counts/review', { id: count.id });
  const footer = (
    <Row onMouseDown={keepFocus}>
      {showsFigures && (
        <Button label="Review" kind={hasLine ? 'tinted' : 'main'} grow={!hasLine} onPress={review} />
      )}
      {hasLine && <KeyButton label="Next" onPress={counter.next} />}
    </Row>
  );
  const actions = [
    { icon: 'magnify', label: 'Find a line', onPress: () => setSheet({ name: 'lines' }) },
    {
      icon: isScanning ? 'camera-off-outline' : 'barcode-scan',
      label: isScanning ? 'Close the camera' : 'Scan',
      onPress: toggleCamera,
    },
    { icon: 'dots-vertical', label: 'More', onPress: () => counter.settle() && setSheet({ name: 'more' }) },
  ];
  return (
    <Screen
      title={count.number}
      subtitle={<Overall counter={counter} />}
      footer={(hasLine || showsFigures) && footer}
      actions={actions}
      staleSince={staleSince}
    >
      {isScanning && isInSight && <BarcodeScanner onScan={scan} />}
      <TopLine
        counter={counter}
        showsFigures={showsFigures}
        takesFocus={isInSight && !isScanning}
        onDetails={() => counter.settle() && setSheet({ name: 'line' })}
        onFound={() => setSheet({ name: 'found' })}
      />
      <CountingNotices
        count={count}
        counter={counter}
        onFound={(code) => setSheet({ name: 'found', code })}
      />
      <NearbyLines counter={counter} showsFigures={showsFigures} />
      {sheet && (
        <CountingSheets
          count={count}
          counter={counter}
          sheet={sheet}
          showsFigures={showsFigures}
          onSwitch={setSheet}
        />
      )}
    </Screen>
  );
}
