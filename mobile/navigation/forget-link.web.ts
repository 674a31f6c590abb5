export const forgetLink = () => history.replaceState(null, '', '/');
