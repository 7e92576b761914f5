import { useState } from 'react';
import { renewRecoveryCodes } from '../../Services/session/security';
import { useCurrentLodge } from '../useCurrentLodge';

export function useNewRecoveryCodes() {
  const { lodgeId } = useCurrentLodge();
  const [codes, setCodes] = useState(null);

  async function renew(password) {
    const { recoveryCodes } = await renewRecoveryCodes(lodgeId, password);
    setCodes(recoveryCodes);
  }

  return { codes, renew, forget: () => setCodes(null) };
}
