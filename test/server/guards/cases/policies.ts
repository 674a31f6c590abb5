/**
 * A policy gives the outcome (`ok` or an error code) when another signed-in user repeats the right
 * party's request. `counterparty` is the member if the right party is the owner, and vice versa.
 */
const createPolicy = (outsider, counterparty) => ({
  stranger: outsider,
  formerMember: outsider,
  counterparty,
});

/** Public data, or a route that acts on the caller's own records. */
export const ANY_USER = createPolicy('ok', 'ok');
export const MEMBERS_ONLY = createPolicy('not_found', 'ok');
/** Both parties see the record, but only one may do this. */
export const ONE_PARTY = createPolicy('not_found', 'forbidden');
export const refuseOthers = (errorCode) => createPolicy(errorCode, errorCode);
export const CALLER_ONLY = refuseOthers('not_found');

/** For a request that would alter or lock a shared user's account: a new user repeats it. */
export const expectForNewUser = (outcome) => ({ newUser: outcome });

/** The route ignores the token. */
export const NO_SESSION = {};

export const PAGE = { cursor: '', limit: 100 };
export const SEARCH_PAGE = { ...PAGE, search: '' };
