export const LINK_PREFIX = 'hoverbook://';
