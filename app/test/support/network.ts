import type { RouteKey } from '@tuning/core/api/routes';
import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { forcedErrors, matchesRoute, type Fault } from '../../../server/test/support/faults';
import { networkChanges } from './phone';

const sendOverHttp = axios.getAdapter('http');
let armed: { route: RouteKey; fault: Fault }[] = [];
let connected = true;
let sent: InternalAxiosRequestConfig[] = [];

const goesTo = (route: RouteKey, { method = '', url = '' }: InternalAxiosRequestConfig) =>
  matchesRoute(route, method, url);

const adapter: AxiosAdapter = async (config) => {
  sent.push(config);
  const match = armed.find(({ route }) => goesTo(route, config));
  armed = armed.filter((entry) => entry !== match);
  const fault = connected ? match?.fault : 'network';
  if (fault === undefined) return sendOverHttp(config);
  if (typeof fault === 'number') {
    const headers = { 'content-type': 'application/json' };
    const response = { status: fault, statusText: '', headers, config, data: forcedErrors[fault] };
    throw new AxiosError('Forced', AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  }
  if (fault === 'lost-answer') await sendOverHttp(config);
  throw new AxiosError('Forced', fault === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK, config);
};

Object.assign(axios.defaults, { adapter, proxy: false });

/** Forces a fault on the app's next request to a route. */
export function force(route: RouteKey, fault: Fault) {
  armed.push({ route, fault });
}

/** Airplane mode, off or on. */
export function setConnected(isConnected: boolean) {
  connected = isConnected;
  networkChanges.emit({ isConnected });
}

/** The requests that the app has made to a route in this test. */
export function requestsTo(route: RouteKey) {
  return sent.filter((config) => goesTo(route, config));
}

export function resetNetwork() {
  armed = [];
  sent = [];
  connected = true;
}
