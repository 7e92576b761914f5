import { Agent } from 'node:http';
import axios, { AxiosError } from 'axios';

const CERTIFICATE_FAULTS = {
  ios: 'The certificate for this server is invalid.',
  android: 'java.security.cert.CertPathValidatorException: Trust anchor not found.',
};

const sendOverHttp = axios.getAdapter('http');
const httpAgent = new Agent({ keepAlive: false });

/** axios over real HTTP, which fails as a phone's does when it has no signal. */
export function axiosOf({ network }, hardware) {
  function needSignal(config) {
    if (!network.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  async function exchange(config) {
    needSignal(config);
    if (!network.trustsCertificate) {
      const xhr = { response: CERTIFICATE_FAULTS[hardware.platform] };
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, xhr);
    }
    const timeout = network.timeout ?? config.timeout;
    const reply = await sendOverHttp({ ...config, timeout, httpAgent, proxy: false });
    needSignal(config);
    return reply;
  }

  const adapter = hardware.whileAlive(exchange);
  const create = (defaults) => axios.create({ ...defaults, adapter });
  return { __esModule: true, default: { ...axios, create } };
}
