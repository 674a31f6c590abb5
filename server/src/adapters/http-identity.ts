import type { IdentityRegistry } from '../ports/identity';
import { FoundVerdictReply, VerdictReply } from './protocol';
import { createProtocolClient, type ServiceAddress } from './protocol-client';

export function createHttpIdentityRegistry(address: ServiceAddress): IdentityRegistry {
  const { call } = createProtocolClient(address);
  return {
    check: (request) => call('/identity-checks', VerdictReply, request),

    async findCheck(reference) {
      const path = `/identity-checks/${encodeURIComponent(reference)}`;
      const verdict = await call(path, FoundVerdictReply);
      return verdict.status === 'not_found' ? null : verdict;
    },
  };
}
