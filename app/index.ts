import Constants from 'expo-constants';
import { z } from 'zod';

import { phoneServices } from './phoneServices';
import { createApi } from './src/services/api';
import { TrialOnlyBilling } from './src/services/TrialOnlyBilling';
import { startApp } from './src/startApp';

const { serverUrl, ...publisher } = z
  .object({ serverUrl: z.url(), legalNoticeUrl: z.url(), termsUrl: z.url(), privacyUrl: z.url() })
  .parse(Constants.expoConfig?.extra);

startApp({
  ...phoneServices,
  api: createApi(serverUrl),
  billing: new TrialOnlyBilling(phoneServices.preferences, phoneServices.now),
  publisher,
});
