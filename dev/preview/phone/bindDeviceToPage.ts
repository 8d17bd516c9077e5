import type {Device} from './device';

/** A hidden tab is a backgrounded app, and an offline phone sends nothing. */
export const bindDeviceToPage = (device: Device): void => {
  document.addEventListener('visibilitychange', () =>
    device.setState({isForeground: !document.hidden}),
  );

  const fetchOnline = window.fetch.bind(window);
  window.fetch = (input, init) =>
    device.getState().isOnline
      ? fetchOnline(input, init)
      : Promise.reject(new TypeError('Network request failed'));
};
