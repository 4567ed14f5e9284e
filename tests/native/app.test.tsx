import { afterAll, afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Client } from 'pg';
import { clearStoredSession } from '@/persistence/storedSession';
import { queryClient } from '@/services/api/queryCache';
import { useSessionStore } from '@/stores/useSessionStore';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { listRoutes, resolveRoutePath } from '../support/routes';

const FAILURE_TEXT =
  /Algo salió mal|No pudimos cargar esto|Esta página no existe|Descartar los cambios/;

const database = new Client(process.env.DEMO_DATABASE_URL);
configure({ asyncUtilTimeout: 30_000 });
// A finite gcTime would leave timers running after the tests.
queryClient.setQueryDefaults([], { gcTime: Infinity });
const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

beforeAll(() => database.connect());
afterAll(() => database.end());

afterEach(async () => {
  await clearStoredSession();
  useSessionStore.setState(useSessionStore.getInitialState());
  // The server is real, so its replies also arrive between two act() scopes.
  const errors = consoleError.mock.calls.filter(([message]) => !/not wrapped in act/.test(message));
  consoleError.mockClear();
  expect(errors).toEqual([]);
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function readSignInCode(email) {
  const { data } = await axios.get(`${process.env.DEMO_CONSOLE_URL}/mail`, {
    params: { to: email },
  });
  return data[0].text.match(/\d{6}/)[0];
}

async function signIn({ email }) {
  renderRouter('./app');
  // renderRouter installs fake timers, and the server is real.
  jest.useRealTimers();
  await typeText('Correo electrónico', email);
  await pressButton('Enviar código');
  await screen.findByLabelText('Código');
  await typeText('Código', await readSignInCode(email));
  await pressButton('Ingresar');
}

async function openRoute(route) {
  const { session, branchId } = useSessionStore.getState();
  const viewer = { businessId: session.business.id, branchId, userId: session.user.id };
  const path = await resolveRoutePath(database, viewer, route);
  await act(async () => router.replace(path));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0), { interval: 10 });
}

test('a cash sale shows its change', async () => {
  await signIn(DEMO_LOGINS.cashier);
  fireEvent.press(await screen.findByText('Vender'));
  await typeText('Buscá o escaneá un producto', 'yerba suave');
  await pressButton(/Yerba mate suave/);
  await pressButton('Cobrar');
  await typeText('Paga con', '10.000');
  await pressButton('Confirmar venta');
  await screen.findByRole('button', { name: 'Nueva venta' });
  expect(await screen.findByText('$ 4.800,00')).toBeOnTheScreen();
});

test('every route renders with the demo data', async () => {
  await signIn(DEMO_LOGINS.admin);
  await pressButton(/Centro/);
  await screen.findByText('Ventas de hoy');

  for (const route of listRoutes()) {
    await openRoute(route);
    const failures = screen.queryAllByText(FAILURE_TEXT).map((text) => text.props.children);
    expect({ route, failures }).toEqual({ route, failures: [] });
  }
});
