import { WebSocket } from 'ws';

/** Opens a socket that keeps every frame, and signs it in if a token is given. */
export async function openSocket({ url, token, headers = {} }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/socket`, { headers });
  const frames = [];
  const unread = [];
  const waiting = [];
  const closed = new Promise((resolve) => socket.on('close', resolve));
  socket.on('message', (data) => {
    const frame = JSON.parse(String(data));
    frames.push(frame);
    const index = waiting.findIndex(({ type }) => type === frame.type);
    if (index < 0) unread.push(frame);
    else waiting.splice(index, 1)[0].resolve(frame);
  });
  const send = (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
  /** The oldest frame of this type that has not been taken yet. */
  const next = (type) => {
    const index = unread.findIndex((frame) => frame.type === type);
    if (index >= 0) return Promise.resolve(unread.splice(index, 1)[0]);
    return new Promise((resolve) => waiting.push({ type, resolve }));
  };
  /** All frames of this type so far, once everything sent before now has been handled. */
  const all = async (type) => {
    send({ type: 'ping' });
    await next('pong');
    return frames.filter((frame) => frame.type === type);
  };
  await new Promise((resolve, reject) => socket.once('open', resolve).once('error', reject));
  if (token) {
    send({ type: 'auth', token });
    await next('ready');
  }
  return { socket, frames, closed, send, next, all, close: () => socket.close() };
}
