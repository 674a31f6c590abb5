import { REVALIDATION, routes, toCanonicalJson, type ReplyDigest } from '@zagaye/contract';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { api } from '../api';
import { mutation } from '../endpoints';
import type { AppThunk } from '../types';

interface CachedReply extends Omit<ReplyDigest, 'digest'> {
  data: unknown;
}

/** Server data that the store holds. */
export interface CachedResource {
  /** One for each page. With none, the resource is fetched again without a check. */
  replies: CachedReply[];
  refetch: AppThunk<unknown>;
}

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({ revalidate: mutation(build, routes.revalidate) }),
});

async function toReplyDigest({ path, input, data }: CachedReply): Promise<ReplyDigest> {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, toCanonicalJson(data));
  return { path, input, digest: hash.slice(0, REVALIDATION.digestLength) };
}

const findCurrentReplies =
  (replies: CachedReply[]): AppThunk<Promise<CachedReply[]>> =>
  async (dispatch) => {
    const request = { replies: await Promise.all(replies.map(toReplyDigest)) };
    const { staleIndexes } = await dispatch(
      endpoints.revalidate.initiate(request, { track: false }),
    ).unwrap();
    return replies.filter((_, index) => !staleIndexes.includes(index));
  };

/** Returns those of `resources` that the server confirms as current, and refetches the others. */
export const revalidateResources =
  (resources: CachedResource[]): AppThunk<Promise<Set<CachedResource>>> =>
  async (dispatch, _, { tokens }) => {
    const token = tokens.current();
    const checkedResources = [];
    for (const resource of resources) {
      if (resource.replies.length > 0) checkedResources.push(resource);
      else dispatch(resource.refetch);
    }

    const replies = checkedResources.flatMap((resource) => resource.replies);
    const batches = [];
    while (replies.length > 0) {
      const batch = replies.splice(0, REVALIDATION.maxReplies);
      batches.push(dispatch(findCurrentReplies(batch)).catch(() => []));
    }
    const currentReplies = new Set((await Promise.all(batches)).flat());

    const currentResources = new Set<CachedResource>();
    const hasSessionEnded = token !== tokens.current();
    if (hasSessionEnded) return currentResources;
    for (const resource of checkedResources) {
      const isCurrent = resource.replies.every((reply) => currentReplies.has(reply));
      if (isCurrent) currentResources.add(resource);
      else dispatch(resource.refetch);
    }
    return currentResources;
  };
