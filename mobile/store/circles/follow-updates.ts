import type { Circle, CircleUpdate } from '@zagaye/contract';
import { itemsOf, replaceItem } from '../pages';
import { selectUser } from '../session';
import type { AppThunk } from '../types';
import { circlesApi, circleTag, recordsTag } from './api';

const { endpoints, util } = circlesApi;

// In both caches, a reply still on its way may be older than the update and would wipe a patch.

const followInGrid =
  ({ circleId: id, version, cell }: CircleUpdate): AppThunk =>
  (dispatch, getState) => {
    const { data: circle, isLoading } = endpoints.getCircle.select({ id })(getState());
    if (circle && circle.version >= version) return;
    if (!cell || isLoading || circle?.version !== version - 1) {
      dispatch(util.invalidateTags([circleTag(id)]));
      return;
    }
    const row = circle.members.findIndex(({ userId }) => userId === cell.userId);
    dispatch(
      util.updateQueryData('getCircle', { id }, (draft) => {
        const round = draft.rounds[cell.round - 1]!;
        round.states[row] = cell.state;
        round.marks[row] = cell.mark ?? null;
        draft.version = version;
      }),
    );
  };

const followInList =
  ({ circleId, version, cell, tally }: CircleUpdate): AppThunk =>
  (dispatch, getState) => {
    const { data, isLoading } = endpoints.listCircles.select()(getState());
    const summary = itemsOf(data).find(({ id }) => id === circleId);
    if (summary && summary.version >= version) return;
    const isOwnCell = cell?.userId === selectUser(getState())?.id;
    const startsOwnPayment =
      isOwnCell && cell?.mark === 'processing' && cell.round === summary?.me.unpaidRound;
    // After any other change to the user's own cell, only the server knows the next unpaid round.
    const canPatch = cell && (!isOwnCell || startsOwnPayment);
    if (!canPatch || isLoading || summary?.version !== version - 1) {
      dispatch(util.invalidateTags(['Circles']));
      return;
    }
    const changed = {
      ...summary,
      version,
      ...(tally && cell.round === summary.currentRound && { tally }),
      ...(startsOwnPayment && { me: { ...summary.me, processing: true } }),
    };
    dispatch(
      util.updateQueryData('listCircles', undefined, (draft) => void replaceItem(draft, changed)),
    );
  };

export const followUpdate =
  (update: CircleUpdate): AppThunk =>
  (dispatch) => {
    dispatch(followInGrid(update));
    dispatch(followInList(update));
    dispatch(util.invalidateTags([recordsTag(update.circleId)]));
  };

/** Caches the circle that an action replied with, unless a later one has arrived meanwhile. */
export const keepReply =
  (circle: Circle): AppThunk =>
  (dispatch, getState) => {
    const arg = { id: circle.id };
    const { data: cached, isLoading } = endpoints.getCircle.select(arg)(getState());
    if (isLoading || (cached && cached.version > circle.version)) return;
    dispatch(util.upsertQueryEntries([{ endpointName: 'getCircle', arg, value: circle }]));
  };
