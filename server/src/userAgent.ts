import manifest from '../package.json' with { type: 'json' };

/** Providers ask their clients to say who they are. */
export const USER_AGENT = `Turmlog/${manifest.version}`;
