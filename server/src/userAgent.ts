/** Providers ask their clients to say who they are. */
export const USER_AGENT = 'Turmlog/1.0 (server of an app for wind turbine technicians)';
