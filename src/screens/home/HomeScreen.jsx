import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { memo } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { capitalized, dotted } from '../../../domain/words';
import { ConnectionBar } from '../../components/ConnectionBar';
import { Header } from '../../components/Header';
import { Stack } from '../../components/Layout';
import { Scrolling } from '../../components/Screen';
import { Waiting } from '../../components/States';
import { Text } from '../../components/Text';
import { useCompany, useFormat, useRole, useToday } from '../../hooks/useCompany';
import { useRead } from '../../hooks/useRead';
import { useColors } from '../../theme/styles';
import { COLUMN, SPACE } from '../../theme/tokens';
import { MachinesDownNotice } from '../production/machines/MachinesDownNotice';
import { FirstSteps } from './FirstSteps';
import { QuickActions } from './QuickActions';
import { Tiles } from './Tiles';

const REFRESH_MS = 60_000;

const LightStatusBar = () => useIsFocused() && <StatusBar style="light" />;

const Head = ({ today }) => (
  <LinearGradient colors={useColors().gradient} start={[0, 0]} end={[1, 1]}>
    <LightStatusBar />
    <SafeAreaView edges={['top', 'left', 'right']} style={COLUMN}>
      <Header title="Home" tone="onGradient" />
      <Stack style={{ paddingHorizontal: SPACE.l, paddingBottom: SPACE.xl }}>
        <Text size={24} bold tone="onGradient" numberOfLines={2}>
          {useCompany().name}
        </Text>
        <Text size={14} tone="onGradient">
          {dotted(capitalized(useRole()), useFormat().date(today))}
        </Text>
      </Stack>
    </SafeAreaView>
  </LinearGradient>
);

// Not drawn again as it goes out of sight, when the next screen needs the time.
const Home = memo(({ today, ...read }) => (
  <Stack grow>
    <Head today={today} />
    <ConnectionBar staleSince={read.staleSince} />
    <SafeAreaView edges={['bottom', 'left', 'right']} style={{ flex: 1 }}>
      <Scrolling>
        <MachinesDownNotice count={read.data?.machinesDown} />
        <FirstSteps />
        {read.data ? <Tiles figures={read.data} /> : <Waiting read={read} />}
        <QuickActions />
      </Scrolling>
    </SafeAreaView>
  </Stack>
));

export const HomeScreen = () => (
  <Home today={useToday()} {...useRead('/reports/home', {}, { refetchInterval: REFRESH_MS })} />
);
