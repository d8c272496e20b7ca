import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let startedCount = 0;

export async function keepAwakeDuring<Result>(work: () => Promise<Result>): Promise<Result> {
  // With one tag for all, the first work to end would let the phone lock on the others.
  const tag = `work-${++startedCount}`;

  // Android rejects both calls while the app has no window, which is no failure of the work.
  await activateKeepAwakeAsync(tag).catch(() => undefined);
  try {
    return await work();
  } finally {
    await deactivateKeepAwake(tag).catch(() => undefined);
  }
}
