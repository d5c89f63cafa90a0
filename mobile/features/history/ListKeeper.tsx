// A phone keeps a covered screen laid out, so its list needs no care. See the web sibling.
export { Fragment as ListKeeper } from 'react';
