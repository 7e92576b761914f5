import { Agent } from 'node:http';
import axios, { AxiosError } from 'axios';

const PLATFORM_WORDS = {
  ios: {
    offline: 'The Internet connection appears to be offline.',
    certificate: 'The certificate for this server is invalid.',
    dropped: 'The network connection was lost.',
    timeout: 'The request timed out.',
  },
  android: {
    offline: 'Unable to resolve host',
    certificate: 'Trust anchor for certification path not found.',
    dropped: 'Read error: ssl=0x7b: I/O error during system call, Connection reset by peer',
    timeout: 'timeout',
  },
};

const sendOverHttp = axios.getAdapter('http');
const httpAgent = new Agent({ keepAlive: false });

/** A failure as React Native's XMLHttpRequest gives it. Only iOS tells a timeout from an error. */
function failureOf(platform, fault, config) {
  const request = {
    response: '',
    get responseText() {
      if (config.responseType !== 'text') throw new Error('responseText is only for text.');
      return PLATFORM_WORDS[platform][fault];
    },
  };
  const code = platform === 'ios' && fault === 'timeout' ? 'ETIMEDOUT' : 'ERR_NETWORK';
  return new AxiosError('Network Error', code, config, request);
}

/** axios over real HTTP, which fails as a phone's does. */
export function axiosOf({ network }, hardware) {
  async function exchange(config) {
    function fail(fault) {
      throw failureOf(hardware.platform, fault, config);
    }
    if (!network.online) fail('offline');
    if (!network.trustsCertificate) fail('certificate');

    const options = { timeout: network.timeout ?? config.timeout, httpAgent, proxy: false };
    const reply = await sendOverHttp({ ...config, ...options }).catch((error) => {
      if (axios.isCancel(error)) throw error;
      fail(error.code === 'ETIMEDOUT' ? 'timeout' : 'dropped');
    });
    if (!network.online) fail('offline');
    return reply;
  }

  const adapter = hardware.whileAlive(exchange);
  const create = (defaults) => axios.create({ ...defaults, adapter });
  return { __esModule: true, default: { ...axios, create } };
}
