import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let startedCount = 0;

export async function keepAwakeDuring<Result>(work: () => Promise<Result>): Promise<Result> {
  // Each call has its own tag, or the first task to end would let the phone lock during the others.
  const tag = `work-${++startedCount}`;

  // Android rejects both calls while the app has no window, which is no failure of the work.
  await activateKeepAwakeAsync(tag).catch(() => undefined);
  try {
    return await work();
  } finally {
    await deactivateKeepAwake(tag).catch(() => undefined);
  }
}
