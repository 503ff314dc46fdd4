import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchAt, until } from './support/phone';
import { queryClient } from '../../src/api/queries';
import { SCREENS } from '../../src/navigation/screens';
import { refreshTokenStore } from '../../src/platform/secrets';
import { useSession } from '../../src/stores/session';

const { records, refreshToken } = JSON.parse(process.env.BAKERIES)[Platform.OS];

beforeAll(async () => {
  useSession.setState({ serverUrl: process.env.SERVER_URL });
  await refreshTokenStore.write(process.env.SERVER_URL, refreshToken);
});

function paramsFor(name) {
  const [entity, view] = name.split('/');
  if (name === 'stock-moves') return { productId: records.products.id };
  return ['view', 'review'].includes(view) ? { id: records[entity].id } : undefined;
}

test.each(SCREENS)('$name opens and loads', async ({ name, component }) => {
  await launchAt(name, paramsFor(name));
  await until(() => {
    expect(screen.UNSAFE_getByType(component).props.route.name).toBe(name);
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  });
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});
