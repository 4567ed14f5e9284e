import { afterEach, expect, jest, test } from '@jest/globals';
import { configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { clearStoredSession } from '@/persistence/storedSession';
import { queryClient } from '@/services/api/queryCache';
import { useSessionStore } from '@/stores/useSessionStore';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { setUpDemoServer } from './support/devServer';

const server = setUpDemoServer();
configure({ asyncUtilTimeout: 30_000 });
// A finite gcTime would leave timers running after the tests.
queryClient.setQueryDefaults([], { gcTime: Infinity });

afterEach(async () => {
  await clearStoredSession();
  useSessionStore.setState(useSessionStore.getInitialState());
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function signIn({ email }) {
  renderRouter('./app');
  // renderRouter installs fake timers, and the server is real.
  jest.useRealTimers();
  await typeText('Correo electrónico', email);
  await pressButton('Enviar código');
  await screen.findByLabelText('Código');
  await typeText('Código', await server.readSignInCode(email));
  await pressButton('Ingresar');
}

test('signing in by email code leads to the dashboard', async () => {
  await signIn(DEMO_LOGINS.admin);
  await pressButton(/Centro/);
  expect(await screen.findByText('Ventas de hoy')).toBeOnTheScreen();
});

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
