export const filing = '';
