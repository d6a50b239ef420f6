import { issueQrCode } from '../api/friendApi';
import { useResource } from '../data/useResource';
import { buildQrPath } from './qrPath';

/** The server answers a repeated `nonce` with the same code, so a reload does not extend its life. */
export function usePersonalQrCode(nonce) {
  return useResource({ key: ['qrCode', nonce], load: () => issueQrCode(nonce), isTransient: true });
}

/** A resource, because on the web the encoder comes over the network. */
export function useQrPath(text) {
  return useResource({ key: ['qrPath', text], load: () => buildQrPath(text), isTransient: true });
}
