import {act} from '@testing-library/react-native';
import type {FakeSocket} from './fakes/FakeSocket';
import {advanceTime, type TestDevice} from './TestDevice';

export async function pushMessage(
  socket: FakeSocket,
  message: object,
): Promise<void> {
  act(() => socket.receive(message));
  await advanceTime();
}

/** Completes the handshake of the socket that the app opened last. */
export async function acceptSocket(device: TestDevice): Promise<FakeSocket> {
  const socket = device.sockets.at(-1);
  socket.open();
  await advanceTime(0);
  await pushMessage(socket, {type: 'ready'});
  return socket;
}
