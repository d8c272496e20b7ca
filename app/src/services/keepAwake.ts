import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export async function keepAwakeDuring<Result>(work: () => Promise<Result>): Promise<Result> {
  await activateKeepAwakeAsync();

  try {
    return await work();
  } finally {
    await deactivateKeepAwake();
  }
}
