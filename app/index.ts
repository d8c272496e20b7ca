import Constants from 'expo-constants';
import { z } from 'zod';

import { openPhoneServices } from './openPhoneServices';
import { createApi } from './src/services/api';
import { TrialOnlyBilling } from './src/services/TrialOnlyBilling';
import { startApp } from './src/startApp';

const { serverUrl, ...publisher } = z
  .object({ serverUrl: z.url(), legalNoticeUrl: z.url(), termsUrl: z.url(), privacyUrl: z.url() })
  .parse(Constants.expoConfig?.extra);

startApp(async () => {
  const phone = await openPhoneServices();

  return {
    ...phone,
    api: createApi(serverUrl),
    billing: new TrialOnlyBilling(phone.preferences, phone.now),
    publisher,
  };
});
